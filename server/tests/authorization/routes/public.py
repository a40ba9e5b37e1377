from tests.authorization.table import Route, allow_anyone

PATHS = [
    "/listings?sellerId={listing[seller][id]}",
    "/listings?lat=33.8&lng=-118.3&radiusKm=50",
    "/search/count?q=coilovers",
    "/search/suggestions?q=coil",
    "/search/pins?south=33&west=-119&north=34&east=-118",
    "/search/cards?ids={listing[id]}",
    "/geocode?q=torrance",
    "/geocode/reverse?lat=33.84&lng=-118.34",
    "/tiles/3/1/3.png",
    "/vehicles/suggestions?q=nis",
    "/vehicles/bolt-patterns?q=5x",
    "/banners",
    "/legal",
    "/legal/terms",
    "/public/listings/{listing[id]}",
    "/public/conversations/{buyer.conversation_id}",
    "/.well-known/apple-app-site-association",
    "/.well-known/assetlinks.json",
    "/health",
    "/ready",
]

ROUTES = [Route(f"GET {path}", allow_anyone()) for path in PATHS]
