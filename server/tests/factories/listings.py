import factory

from boltyard.geo.geohash import encode_geohash
from boltyard.listings.keywords import extract_keywords
from boltyard.listings.models import Category, Listing, ListingImage, PriceType, WheelPieces
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from tests.factories.media import ImageFactory


class ListingFactory(ModelFactory):
    class Meta:
        model = Listing

    class Params:
        image_count = 1
        wheels = factory.Trait(category=Category.WHEELS, wheel_pieces=WheelPieces.THREE)
        vehicle = factory.Trait(
            category=Category.VEHICLES,
            vehicle_year=1995,
            vehicle_make="Nissan",
            vehicle_model="240SX",
        )
        free = factory.Trait(price_type=PriceType.FREE, price_cents=0)

    seller = factory.SubFactory(UserFactory)
    title = "Spare part"
    category = Category.AFTERMARKET
    vehicle_make = None
    vehicle_model = None
    price_type = PriceType.FIXED
    price_cents = 25_000
    currency = "USD"
    tags = factory.LazyFunction(list)
    place_name = "Torrance, CA"
    lat = 33.84
    lng = -118.34
    geohash = factory.LazyAttribute(lambda listing: encode_geohash(listing.lat, listing.lng))

    @factory.lazy_attribute
    def keywords(self):
        return extract_keywords(self.title, *self.tags, self.vehicle_make, self.vehicle_model)

    @factory.lazy_attribute
    def listing_images(self):
        images = ImageFactory.create_batch(self.image_count, uploader_id=self.seller.id)
        return [ListingImage(image=image, position=index) for index, image in enumerate(images)]
