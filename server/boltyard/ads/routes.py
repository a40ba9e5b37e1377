from boltyard.ads import service
from boltyard.ads.commands import banner_commands
from boltyard.ads.schemas import BannerList
from boltyard.core.access import Access
from boltyard.core.routing import ApiBlueprint

blueprint = ApiBlueprint("ads", __name__, cli_group=None)
blueprint.cli.add_command(banner_commands)


@blueprint.add_route("GET", "/banners", access=Access.PUBLIC)
def list_banners() -> BannerList:
    """The banners to show now, newest first."""
    return BannerList.model_validate({"items": service.list_active_banners()})
