"""Bolt patterns. The stored form is the bolt count and the circle in millimeters: `5x114.3`."""

import re
import unicodedata

MM_PER_INCH = 25.4
MIN_BOLT_COUNT, MAX_BOLT_COUNT = 3, 10
MIN_CIRCLE_MM, MAX_CIRCLE_MM = 90, 340
# Covers the rounding of an inch value: 4.53 inches is 115.06 mm.
TOLERANCE_MM = 0.15
# By bolt count, in the order in which they are suggested.
STANDARD_CIRCLES_MM: dict[int, tuple[float, ...]] = {
    5: (114.3, 100, 112, 120, 108, 105, 110, 115, 118, 120.7, 127, 130, 135, 139.7, 150),
    4: (100, 114.3, 108, 98, 110, 130),
    6: (139.7, 135, 114.3, 120, 127, 130, 132),
    8: (165.1, 170, 180, 200),
}
STANDARD_PATTERNS = [
    f"{bolt_count}x{circle:g}"
    for bolt_count, circles in STANDARD_CIRCLES_MM.items()
    for circle in circles
]
TYPED_PATTERN = re.compile(r"""(\d{1,2})(?:x|on|[/-])(\d{1,3}(?:\.\d{1,3})?)(?:mm|in|inch|["”])?""")


def fold_pattern_text(text: str) -> str:
    folded_text = "".join(unicodedata.normalize("NFKC", text).lower().split())
    return folded_text.translate(str.maketrans("×*,", "xx."))


def snap_to_standard(bolt_count: int, circle_mm: float) -> float:
    """People also drop the decimal, as in `5x114`."""
    circles = STANDARD_CIRCLES_MM.get(bolt_count, ())
    near_circles = [circle for circle in circles if abs(circle - circle_mm) <= TOLERANCE_MM]
    truncated_circles = [circle for circle in circles if int(circle) == circle_mm]
    return next(iter(near_circles + truncated_circles), round(circle_mm, 1))


def parse_bolt_pattern(text: str) -> str | None:
    """Return the stored form of a pattern in millimeters or inches, or None if it is not one."""
    match = TYPED_PATTERN.fullmatch(fold_pattern_text(text))
    if match is None:
        return None
    bolt_count, circle = int(match[1]), float(match[2])
    circle_mm = circle if circle >= MIN_CIRCLE_MM else circle * MM_PER_INCH
    if (
        MIN_BOLT_COUNT <= bolt_count <= MAX_BOLT_COUNT
        and MIN_CIRCLE_MM <= circle_mm <= MAX_CIRCLE_MM
    ):
        return f"{bolt_count}x{snap_to_standard(bolt_count, circle_mm):g}"
    return None


def replace_standard_pattern(word: str) -> str:
    """Rewrite `5x4.5` in free text. Other sizes, such as `6x9` and `4x4`, stay as they are."""
    pattern = parse_bolt_pattern(word) if "x" in word else None
    return pattern if pattern in STANDARD_PATTERNS else word


def suggest_bolt_patterns(text: str) -> list[str]:
    """The standard patterns that `text` starts, and the pattern that it is."""
    patterns = [item for item in STANDARD_PATTERNS if item.startswith(fold_pattern_text(text))]
    typed_pattern = parse_bolt_pattern(text)
    if typed_pattern and typed_pattern not in patterns:
        patterns.append(typed_pattern)
    return patterns
