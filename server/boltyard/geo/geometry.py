"""Distances and bounding boxes on a spherical Earth. Coordinates are in degrees."""

from math import asin, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
# Widens a bounding box by 1 m, so that rounding errors exclude no point on the circle.
BOUNDING_MARGIN_KM = 0.001


class BoundingBox(NamedTuple):
    """A box that crosses the antimeridian has `west` greater than `east`."""

    south: float
    west: float
    north: float
    east: float

    def list_longitude_spans(self) -> list[tuple[float, float]]:
        """Return (west, east) pairs that do not cross the antimeridian."""
        if self.west <= self.east:
            return [(self.west, self.east)]
        return [(-180, self.east), (self.west, 180)]


def compute_distance_km(lat: float, lng: float, other_lat: float, other_lng: float) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(other_lat - lat) / 2) ** 2
        + cos(radians(lat)) * cos(radians(other_lat)) * sin(radians(other_lng - lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))


def compute_bounding_box(lat: float, lng: float, radius_km: float) -> BoundingBox:
    """Return the box around a circle. A circle that contains a pole spans every longitude."""
    angle = (radius_km + BOUNDING_MARGIN_KM) / EARTH_RADIUS_KM
    south, north = lat - degrees(angle), lat + degrees(angle)
    if south <= -90 or north >= 90:
        return BoundingBox(max(south, -90), -180, min(north, 90), 180)
    half_width = degrees(asin(min(1, sin(angle) / cos(radians(lat)))))
    west, east = wrap_longitude(lng - half_width), wrap_longitude(lng + half_width)
    return BoundingBox(south, west, north, east)


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180
