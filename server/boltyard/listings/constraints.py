"""The check constraints of the `listings` table, by name."""

LISTING_CHECKS = {
    "title_length": "char_length(title) BETWEEN 5 AND 80",
    "description_length": "char_length(description) <= 5000",
    "wheel_fields": "(category = 'wheels') = (wheel_pieces IS NOT NULL)",
    "vehicle_fields": (
        "CASE WHEN category = 'vehicles'"
        " THEN num_nulls(vehicle_year, vehicle_make, vehicle_model) = 0"
        " ELSE num_nonnulls(vehicle_year, vehicle_make, vehicle_model, vehicle_mileage) = 0 END"
    ),
    "wheel_size_fields": (
        "category = 'wheels' OR bolt_patterns = '{}'"
        " AND num_nonnulls(wheel_diameter, wheel_width, wheel_offset, wheel_quantity) = 0"
    ),
    "wheel_size_range": (
        "wheel_diameter BETWEEN 10 AND 30 AND wheel_width BETWEEN 3 AND 16"
        " AND wheel_offset BETWEEN -150 AND 150 AND wheel_quantity BETWEEN 1 AND 20"
    ),
    "bolt_pattern_count": "cardinality(bolt_patterns) <= 2",
    "part_fields": (
        "CASE WHEN category = 'vehicles'"
        " THEN num_nonnulls(condition, brand, part_number, donor_listing_id) = 0"
        " AND NOT will_ship AND NOT is_universal"
        " ELSE transmission IS NULL AND NOT is_part_out END"
    ),
    "vehicle_year_range": "vehicle_year >= 1900",
    "vehicle_mileage_range": "vehicle_mileage BETWEEN 0 AND 2000000",
    "mileage_fields_together": "(vehicle_mileage IS NULL) = (mileage_unit IS NULL)",
    "price_range": (
        "CASE WHEN price_type = 'free' THEN price_cents = 0"
        " ELSE price_cents BETWEEN 1 AND 100000000 END"
    ),
    "currency_format": "currency ~ '^[A-Z]{3}$'",
    "youtube_video_id_format": "youtube_video_id ~ '^[A-Za-z0-9_-]{11}$'",
    "tag_count": "cardinality(tags) <= 10",
    "coordinate_range": "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
    "coordinates_rounded": "scale(lat::numeric) <= 2 AND scale(lng::numeric) <= 2",
    "buyer_not_active": "buyer_id IS NULL OR status <> 'active'",
    "reserved_only_active": "reserved_for_user_id IS NULL OR status = 'active'",
    "hide_reason_not_public": "hide_reason IS NULL OR status IN ('hidden', 'deleted')",
    "rating_range": "rating_sum BETWEEN rating_count AND 5 * rating_count",
}
