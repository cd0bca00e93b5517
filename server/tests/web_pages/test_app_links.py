import pytest


async def test_asset_links_name_configured_android_app(client, override_settings):
    override_settings(android_package_name="org.example", android_certificate_fingerprints=["AB"])

    [statement] = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "org.example",
        "sha256_cert_fingerprints": ["AB"],
    }


async def test_site_association_claims_share_paths(client, override_settings):
    override_settings(ios_app_id="TEAM.org.example")

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM.org.example"], "components": [{"/": "/o/*"}, {"/": "/p/*"}]}
    ]


@pytest.mark.parametrize("name", ["assetlinks.json", "apple-app-site-association"])
async def test_app_link_file_is_404_without_settings(client, name):
    assert (await client.get(f"/.well-known/{name}")).status_code == 404
