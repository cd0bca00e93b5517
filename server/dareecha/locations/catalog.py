"""The fixed list of regions, districts and cities. Database rows store only slugs."""

from importlib.resources import files

from dareecha.schemas import ApiModel

ALL_BALOCHISTAN = "all-balochistan"
OUTSIDE_BALOCHISTAN = "outside-balochistan"


class Location(ApiModel):
    slug: str
    name: str
    name_urdu: str


class City(Location):
    district: str
    region: str
    aliases: list[str]


class _LocationFile(ApiModel):
    regions: list[Location]
    districts: list[Location]
    cities: list[City]


_location_file = _LocationFile.model_validate_json(
    files(__package__).joinpath("locations.json").read_bytes()
)

REGIONS = {region.slug: region for region in _location_file.regions}
DISTRICTS = {district.slug: district for district in _location_file.districts}
CITIES = {city.slug: city for city in _location_file.cities}

OPPORTUNITY_LOCATIONS: dict[str, Location] = {
    **CITIES,
    ALL_BALOCHISTAN: Location(
        slug=ALL_BALOCHISTAN, name="All Balochistan", name_urdu="پورا بلوچستان"
    ),
    OUTSIDE_BALOCHISTAN: Location(
        slug=OUTSIDE_BALOCHISTAN, name="Outside Balochistan", name_urdu="بلوچستان سے باہر"
    ),
}


def get_region_slug(city_slug: str) -> str | None:
    city = CITIES.get(city_slug)
    return city.region if city else None


def list_slugs_matching_city(city_slug: str) -> list[str]:
    """Return the opportunity `city` values that a filter on `city_slug` matches."""
    return [city_slug, ALL_BALOCHISTAN] if city_slug in CITIES else [city_slug]


def list_slugs_matching_region(region_slug: str) -> list[str]:
    """Return the opportunity `city` values that a filter on `region_slug` matches."""
    return [*(city.slug for city in CITIES.values() if city.region == region_slug), ALL_BALOCHISTAN]


def list_location_names(city_slug: str) -> list[str]:
    """Return every name of a location: English, Urdu, its district's and its aliases."""
    location = OPPORTUNITY_LOCATIONS[city_slug]
    names = [location.name, location.name_urdu]
    if isinstance(location, City):
        district = DISTRICTS[location.district]
        names += [district.name, district.name_urdu, *location.aliases]
    return names
