"""Create tables"""

# ruff: noqa: E501

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "search_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_search_terms")),
    )
    op.create_index(
        op.f("ix_search_terms_term"),
        "search_terms",
        ["term"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"term": "gin_trgm_ops"},
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "moderator", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pin_hash", sa.Text(), nullable=True),
        sa.Column("pin_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("pin_failed_count", sa.Integer(), nullable=False),
        sa.Column("pin_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("posting_rules_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("posting_suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("role IN ('user', 'moderator')", name=op.f("ck_users_role")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_images_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(
        op.f("ix_images_uploader_id_created_at"),
        "images",
        ["uploader_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "approve_opportunity",
                "reject_opportunity",
                "archive_opportunity",
                "dismiss_reports",
                "approve_organization",
                "decline_organization",
                "verify_organization",
                "unverify_organization",
                "edit_organization",
                "hide_organization",
                "unhide_organization",
                "add_member",
                "remove_member",
                "suspend_user",
                "reinstate_user",
                "send_announcement",
                name="moderationactiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("target_name", sa.Text(), nullable=True),
        sa.Column("affected_user_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "type IN ('approve_opportunity', 'reject_opportunity', 'archive_opportunity', 'dismiss_reports', 'approve_organization', 'decline_organization', 'verify_organization', 'unverify_organization', 'edit_organization', 'hide_organization', 'unhide_organization', 'add_member', 'remove_member', 'suspend_user', 'reinstate_user', 'send_announcement')",
            name=op.f("ck_moderation_actions_type"),
        ),
        sa.ForeignKeyConstraint(
            ["affected_user_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_affected_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_affected_user_id"),
        "moderation_actions",
        ["affected_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"),
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("account_updates", sa.Boolean(), nullable=False),
        sa.Column("device_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_preferences")),
    )
    op.create_index(
        op.f("ix_notification_preferences_device_token"),
        "notification_preferences",
        ["device_token"],
        unique=True,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "new_opportunity",
                "submission_status",
                "id_update",
                "announcement",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "event",
            sa.Enum(
                "opportunity_published",
                "submission_approved",
                "submission_rejected",
                "organization_approved",
                "organization_declined",
                "id_created",
                "id_code_replaced",
                "pin_changed",
                "pin_locked",
                "visibility_changed",
                "phone_changed",
                "saved_deadline_changed",
                "saved_removed",
                "announcement",
                name="notificationevent",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "event IN ('opportunity_published', 'submission_approved', 'submission_rejected', 'organization_approved', 'organization_declined', 'id_created', 'id_code_replaced', 'pin_changed', 'pin_locked', 'visibility_changed', 'phone_changed', 'saved_deadline_changed', 'saved_removed', 'announcement')",
            name=op.f("ck_notifications_event"),
        ),
        sa.CheckConstraint(
            "type IN ('new_opportunity', 'submission_status', 'id_update', 'announcement')",
            name=op.f("ck_notifications_type"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"),
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("public_code", sa.Text(), nullable=False),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("female", "male", "other", name="gender", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("domicile_district", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("socials", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("interests", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("visibility", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("completed_step", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "gender IN ('female', 'male', 'other')", name=op.f("ck_profiles_gender")
        ),
        sa.CheckConstraint(
            "handle ~ '^[A-Za-z0-9_]{3,20}$'", name=op.f("ck_profiles_handle_format")
        ),
        sa.CheckConstraint(
            "char_length(public_code) = 8", name=op.f("ck_profiles_public_code_length")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("public_code", name=op.f("uq_profiles_public_code")),
    )
    op.create_index(
        "uq_profiles_lower_handle", "profiles", [sa.literal_column("lower(handle)")], unique=True
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "education_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("institution", sa.Text(), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "matric",
                "intermediate",
                "bachelor",
                "master",
                "phd",
                "diploma",
                "other",
                name="educationlevel",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("field", sa.Text(), nullable=False),
        sa.Column("start_year", sa.Integer(), nullable=False),
        sa.Column("end_year", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "level IN ('matric', 'intermediate', 'bachelor', 'master', 'phd', 'diploma', 'other')",
            name=op.f("ck_education_entries_level"),
        ),
        sa.CheckConstraint("end_year >= start_year", name=op.f("ck_education_entries_year_order")),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.user_id"],
            name=op.f("fk_education_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_education_entries")),
    )
    op.create_index(
        op.f("ix_education_entries_user_id"), "education_entries", ["user_id"], unique=False
    )
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "ngo",
                "university",
                "company",
                "initiative",
                "government",
                "other",
                name="organizationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("logo_image_id", sa.Uuid(), nullable=True),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "hidden",
                name="organizationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("requested_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "NOT verified OR status IN ('approved', 'hidden')",
            name=op.f("ck_organizations_verified_status"),
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'approved', 'declined', 'hidden')",
            name=op.f("ck_organizations_status"),
        ),
        sa.CheckConstraint(
            "type IN ('ngo', 'university', 'company', 'initiative', 'government', 'other')",
            name=op.f("ck_organizations_type"),
        ),
        sa.ForeignKeyConstraint(
            ["logo_image_id"], ["images.id"], name=op.f("fk_organizations_logo_image_id")
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"],
            ["users.id"],
            name=op.f("fk_organizations_requested_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_index(
        op.f("ix_organizations_logo_image_id"), "organizations", ["logo_image_id"], unique=False
    )
    op.create_index(
        op.f("ix_organizations_name_key_id"), "organizations", ["name_key", "id"], unique=False
    )
    op.create_index(
        op.f("ix_organizations_requested_by"), "organizations", ["requested_by"], unique=False
    )
    op.create_table(
        "opportunities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("submitted_by", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "live",
                "rejected",
                "withdrawn",
                "archived",
                name="opportunitystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column(
            "reject_reason_code",
            sa.Enum(
                "personal_payment",
                "unverified",
                "duplicate",
                "incomplete",
                "broken_link",
                "already_closed",
                "expired_in_queue",
                name="rejectreasoncode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "archive_reason",
            sa.Enum("expired", "fake", name="archivereason", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("link_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "job",
                "internship",
                "scholarship",
                "workshop_training",
                "competition",
                "volunteering",
                "government_program",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("eligibility", sa.Text(), nullable=False),
        sa.Column("benefits", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("online", "onsite", "hybrid", name="mode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("deadline", sa.Date(), nullable=False),
        sa.Column("how_to_apply", sa.Text(), nullable=False),
        sa.Column("apply_url", sa.Text(), nullable=True),
        sa.Column("contact", sa.Text(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "criteria", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("organization_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "apply_url LIKE 'https://%'", name=op.f("ck_opportunities_apply_url_scheme")
        ),
        sa.CheckConstraint(
            "archive_reason IN ('expired', 'fake')", name=op.f("ck_opportunities_archive_reason")
        ),
        sa.CheckConstraint(
            "category IN ('job', 'internship', 'scholarship', 'workshop_training', 'competition', 'volunteering', 'government_program')",
            name=op.f("ck_opportunities_category"),
        ),
        sa.CheckConstraint(
            "mode IN ('online', 'onsite', 'hybrid')", name=op.f("ck_opportunities_mode")
        ),
        sa.CheckConstraint(
            "reject_reason_code IN ('personal_payment', 'unverified', 'duplicate', 'incomplete', 'broken_link', 'already_closed', 'expired_in_queue')",
            name=op.f("ck_opportunities_reject_reason_code"),
        ),
        sa.CheckConstraint(
            "status <> 'live' OR approved_at IS NOT NULL",
            name=op.f("ck_opportunities_live_is_approved"),
        ),
        sa.CheckConstraint(
            "status <> 'rejected' OR reject_reason IS NOT NULL",
            name=op.f("ck_opportunities_reject_reason"),
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'live', 'rejected', 'withdrawn', 'archived')",
            name=op.f("ck_opportunities_status"),
        ),
        sa.CheckConstraint(
            "apply_url IS NOT NULL OR contact IS NOT NULL",
            name=op.f("ck_opportunities_apply_url_or_contact"),
        ),
        sa.CheckConstraint(
            "char_length(description) BETWEEN 30 AND 5000",
            name=op.f("ck_opportunities_description_length"),
        ),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 5 AND 120", name=op.f("ck_opportunities_title_length")
        ),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_opportunities_date_order")),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_opportunities_image_id")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_opportunities_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["submitted_by"],
            ["users.id"],
            name=op.f("fk_opportunities_submitted_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_opportunities")),
        sa.UniqueConstraint(
            "submitted_by",
            "idempotency_key",
            name=op.f("uq_opportunities_submitted_by_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_opportunities_city_deadline"), "opportunities", ["city", "deadline"], unique=False
    )
    op.create_index(op.f("ix_opportunities_image_id"), "opportunities", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_opportunities_link_key"),
        "opportunities",
        ["link_key"],
        unique=False,
        postgresql_using="hash",
    )
    op.create_index(
        op.f("ix_opportunities_organization_id_created_at_id"),
        "opportunities",
        ["organization_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_opportunities_status_deadline"),
        "opportunities",
        ["status", "deadline"],
        unique=False,
    )
    op.create_index(
        op.f("ix_opportunities_submitted_by_created_at_id"),
        "opportunities",
        ["submitted_by", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "organization_members",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_organization_members_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_organization_members_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("organization_id", "user_id", name=op.f("pk_organization_members")),
    )
    op.create_index(
        op.f("ix_organization_members_user_id"), "organization_members", ["user_id"], unique=False
    )
    op.create_table(
        "published_opportunities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "availability",
            sa.Enum(
                "open",
                "updating",
                "closed",
                "removed",
                name="availability",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("organization_hidden", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("headline_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("full_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "job",
                "internship",
                "scholarship",
                "workshop_training",
                "competition",
                "volunteering",
                "government_program",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("eligibility", sa.Text(), nullable=False),
        sa.Column("benefits", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("online", "onsite", "hybrid", name="mode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("deadline", sa.Date(), nullable=False),
        sa.Column("how_to_apply", sa.Text(), nullable=False),
        sa.Column("apply_url", sa.Text(), nullable=True),
        sa.Column("contact", sa.Text(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "criteria", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("organization_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "availability IN ('open', 'updating', 'closed', 'removed')",
            name=op.f("ck_published_opportunities_availability"),
        ),
        sa.CheckConstraint(
            "category IN ('job', 'internship', 'scholarship', 'workshop_training', 'competition', 'volunteering', 'government_program')",
            name=op.f("ck_published_opportunities_category"),
        ),
        sa.CheckConstraint(
            "mode IN ('online', 'onsite', 'hybrid')", name=op.f("ck_published_opportunities_mode")
        ),
        sa.ForeignKeyConstraint(
            ["id"],
            ["opportunities.id"],
            name=op.f("fk_published_opportunities_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_published_opportunities_image_id")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_published_opportunities_organization_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_published_opportunities")),
    )
    op.create_index(
        "ix_published_opportunities_city",
        "published_opportunities",
        ["city", "category", "mode"],
        unique=False,
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="btree",
    )
    op.create_index(
        "ix_published_opportunities_closing_soon",
        "published_opportunities",
        ["deadline", "id", "category", "mode"],
        unique=False,
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="btree",
    )
    op.create_index(
        "ix_published_opportunities_full_text",
        "published_opportunities",
        ["full_vector", "category", "city", "mode"],
        unique=False,
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="gin",
    )
    op.create_index(
        "ix_published_opportunities_headline",
        "published_opportunities",
        ["headline_vector", "category", "city", "mode"],
        unique=False,
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_published_opportunities_image_id"),
        "published_opportunities",
        ["image_id"],
        unique=False,
    )
    op.create_index(
        "ix_published_opportunities_newest",
        "published_opportunities",
        ["approved_at", "id", "category", "mode"],
        unique=False,
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="btree",
    )
    op.create_index(
        "ix_published_opportunities_organization",
        "published_opportunities",
        ["organization_id", "deadline"],
        unique=False,
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="btree",
    )
    op.create_index(
        op.f("ix_published_opportunities_organization_id"),
        "published_opportunities",
        ["organization_id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("opportunity_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "fake",
                "expired",
                "wrong_info",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "reason IN ('fake', 'expired', 'wrong_info', 'other')", name=op.f("ck_reports_reason")
        ),
        sa.ForeignKeyConstraint(
            ["opportunity_id"],
            ["published_opportunities.id"],
            name=op.f("fk_reports_opportunity_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "opportunity_id", "user_id", name=op.f("uq_reports_opportunity_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_reports_opportunity_id"),
        "reports",
        ["opportunity_id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_reports_user_id_created_at"), "reports", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "saved_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("opportunity_id", sa.Uuid(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["opportunity_id"],
            ["published_opportunities.id"],
            name=op.f("fk_saved_items_opportunity_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "opportunity_id", name=op.f("pk_saved_items")),
    )
    op.create_index(
        op.f("ix_saved_items_opportunity_id"), "saved_items", ["opportunity_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_saved_items_opportunity_id"), table_name="saved_items")
    op.drop_table("saved_items")
    op.drop_index(op.f("ix_reports_user_id_created_at"), table_name="reports")
    op.drop_index(
        op.f("ix_reports_opportunity_id"),
        table_name="reports",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_table("reports")
    op.drop_index(
        op.f("ix_published_opportunities_organization_id"), table_name="published_opportunities"
    )
    op.drop_index(
        "ix_published_opportunities_organization",
        table_name="published_opportunities",
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="btree",
    )
    op.drop_index(
        "ix_published_opportunities_newest",
        table_name="published_opportunities",
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="btree",
    )
    op.drop_index(op.f("ix_published_opportunities_image_id"), table_name="published_opportunities")
    op.drop_index(
        "ix_published_opportunities_headline",
        table_name="published_opportunities",
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="gin",
    )
    op.drop_index(
        "ix_published_opportunities_full_text",
        table_name="published_opportunities",
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="gin",
    )
    op.drop_index(
        "ix_published_opportunities_closing_soon",
        table_name="published_opportunities",
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="btree",
    )
    op.drop_index(
        "ix_published_opportunities_city",
        table_name="published_opportunities",
        postgresql_where=sa.text("availability = 'open' AND NOT organization_hidden"),
        postgresql_using="btree",
    )
    op.drop_table("published_opportunities")
    op.drop_index(op.f("ix_organization_members_user_id"), table_name="organization_members")
    op.drop_table("organization_members")
    op.drop_index(op.f("ix_opportunities_submitted_by_created_at_id"), table_name="opportunities")
    op.drop_index(op.f("ix_opportunities_status_deadline"), table_name="opportunities")
    op.drop_index(
        op.f("ix_opportunities_organization_id_created_at_id"), table_name="opportunities"
    )
    op.drop_index(
        op.f("ix_opportunities_link_key"), table_name="opportunities", postgresql_using="hash"
    )
    op.drop_index(op.f("ix_opportunities_image_id"), table_name="opportunities")
    op.drop_index(op.f("ix_opportunities_city_deadline"), table_name="opportunities")
    op.drop_table("opportunities")
    op.drop_index(op.f("ix_organizations_requested_by"), table_name="organizations")
    op.drop_index(op.f("ix_organizations_name_key_id"), table_name="organizations")
    op.drop_index(op.f("ix_organizations_logo_image_id"), table_name="organizations")
    op.drop_table("organizations")
    op.drop_index(op.f("ix_education_entries_user_id"), table_name="education_entries")
    op.drop_table("education_entries")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index("uq_profiles_lower_handle", table_name="profiles")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_notifications_user_id_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("NOT read"),
    )
    op.drop_index(
        op.f("ix_notifications_created_at"), table_name="notifications", postgresql_using="brin"
    )
    op.drop_table("notifications")
    op.drop_index(
        op.f("ix_notification_preferences_device_token"), table_name="notification_preferences"
    )
    op.drop_table("notification_preferences")
    op.drop_index(op.f("ix_moderation_actions_moderator_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_created_at_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_affected_user_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_images_uploader_id_created_at"), table_name="images")
    op.drop_table("images")
    op.drop_table("users")
    op.drop_index(
        op.f("ix_search_terms_term"),
        table_name="search_terms",
        postgresql_using="gin",
        postgresql_ops={"term": "gin_trgm_ops"},
    )
    op.drop_table("search_terms")
