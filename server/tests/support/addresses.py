from dev.sample_requests import SPARK_ADDRESS

# The mainnet address of the same public test phrase.
MAINNET_SPARK_ADDRESS = "spark1pgssxxwkchtyw564vp3sqz45yujmlem5leez7q8mc6fpgt4du873aff0pgk2cv"
# The key in SPARK_ADDRESS, as the Spark SDK decodes it.
IDENTITY_KEY_HEX = "02dfe7995713f80633f7b22b7745fa43694aec00a0744c43cb18c5fb4aed2a6fdf"


async def claim_address(client, username="sample_user", spark_address=SPARK_ADDRESS, **options):
    body = {"username": username, "sparkAddress": spark_address}
    return await client.post("/address", json=body, **options)
