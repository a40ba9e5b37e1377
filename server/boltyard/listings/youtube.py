import re

# The app's YouTube field accepts the same forms.
YOUTUBE_URL_PATTERN = re.compile(
    r"""
    (?i:https?://)?
    (?:
        (?i:(?:www\.|m\.)?youtube\.com) / (?: shorts/ | watch/?\?(?:[^\s#]*&)?v= )
      | (?i:(?:www\.)?youtu\.be) /
    )
    (?P<video_id>[A-Za-z0-9_-]{11})
    /? (?:[?&#]\S*)?
    """,
    re.VERBOSE | re.ASCII,
)


def parse_video_id(url: str) -> str | None:
    """Return the id of a watch, shorts or youtu.be link, or None for any other text."""
    match = YOUTUBE_URL_PATTERN.fullmatch(url)
    return match["video_id"] if match else None


def build_video_url(video_id: str) -> str:
    return f"https://youtu.be/{video_id}"
