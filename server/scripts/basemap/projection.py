from math import asinh, pi, radians, tan

MAX_LATITUDE = 85.06

Point = tuple[float, float]


def project_point(lng: float, lat: float) -> Point:
    """Return Web Mercator coordinates, from (0, 0) in the north-west to (1, 1)."""
    clamped_lat = max(-MAX_LATITUDE, min(MAX_LATITUDE, lat))
    return lng / 360 + 0.5, 0.5 - asinh(tan(radians(clamped_lat))) / (2 * pi)
