"""Create top-ups, card purchases and chain deposits."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "top_ups",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("provider_reference", sa.Text(), nullable=False),
        sa.Column("stage", sa.String(32), nullable=False),
        sa.Column("received_base_units", sa.Numeric(38, 0)),
        sa.Column("credited_base_units", sa.Numeric(38, 0)),
        sa.Column("spark_transaction_id", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("polled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True)),
        sa.Index(None, "public_key", "created_at", "id"),
        sa.Index(None, "kind", "stage", "next_poll_at"),
        sa.Index(None, "kind", "polled_at"),
    )
    op.create_table(
        "card_purchases",
        sa.Column("id", sa.Uuid(), sa.ForeignKey("top_ups.id"), primary_key=True),
        sa.Column("fiat_amount", sa.Numeric(14, 2), nullable=False),
        sa.Column("fee_fiat", sa.Numeric(14, 2), nullable=False),
    )
    op.create_table(
        "chain_deposits",
        sa.Column("id", sa.Uuid(), sa.ForeignKey("top_ups.id"), primary_key=True),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("token_decimals", sa.Integer(), nullable=False),
        sa.Column("chain", sa.Text(), nullable=False),
        sa.Column("deposit_address", sa.Text(), nullable=False),
        sa.Column("expected_amount", sa.Numeric(14, 2), nullable=False),
        sa.Column("min_amount", sa.Numeric(14, 2), nullable=False),
        sa.Column("expected_credit", sa.Numeric(14, 2), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("chain_deposits")
    op.drop_table("card_purchases")
    op.drop_table("top_ups")
