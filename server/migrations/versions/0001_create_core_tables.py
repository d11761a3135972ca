"""Create addresses, prices, idempotency records and rate-limit counters."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "addresses",
        sa.Column("username", sa.Text(), primary_key=True),
        sa.Column("public_key", sa.LargeBinary(), nullable=False, unique=True),
        sa.Column("spark_address", sa.Text(), nullable=False),
        sa.CheckConstraint("username ~ '^[a-z0-9._]{3,32}$'", name="username_format"),
    )
    op.create_table(
        "prices",
        sa.Column("currency", sa.Text(), primary_key=True),
        sa.Column("price", sa.Numeric(20, 2), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price > 0", name="price_positive"),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("public_key", sa.LargeBinary(), primary_key=True),
        sa.Column("idempotency_key", sa.Uuid(), primary_key=True),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("expires_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("subject_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        prefixes=["UNLOGGED"],
    )


def downgrade() -> None:
    op.drop_table("rate_limit_counters")
    op.drop_table("idempotency_records")
    op.drop_table("prices")
    op.drop_table("addresses")
