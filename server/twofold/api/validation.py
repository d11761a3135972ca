from twofold.errors import InvalidRequestError
from twofold.spark.address import SparkNetwork, decode_spark_address


def validate_spark_address(spark_address: str, network: SparkNetwork) -> str:
    """Returns `spark_address` in lower case, after checking its checksum and `network`."""
    try:
        decode_spark_address(spark_address, network)
    except ValueError as error:
        raise InvalidRequestError(
            f"sparkAddress is not a valid Spark address for network={network}",
            invalid_fields=["sparkAddress"],
        ) from error
    return spark_address.lower()
