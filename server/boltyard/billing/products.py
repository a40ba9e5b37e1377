"""The consumable products. Both stores must list them under these ids."""

from enum import StrEnum


class FeatureProductId(StrEnum):
    SEVEN_DAYS = "featured_7_days"
    THIRTY_DAYS = "featured_30_days"


PRODUCT_DAYS: dict[str, int] = {FeatureProductId.SEVEN_DAYS: 7, FeatureProductId.THIRTY_DAYS: 30}
