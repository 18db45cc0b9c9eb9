"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # ex_slots_overlap compares UUIDs in a GiST index. A downgrade keeps the extension.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "catalogue_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_email", sa.Text(), nullable=False),
        sa.Column("file_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_dry_run", sa.Boolean(), nullable=False),
        sa.Column("is_deactivation_confirmed", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "ready_to_apply",
                "needs_confirmation",
                "imported",
                "failed",
                "discarded",
                name="importstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("report", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalogue_imports")),
    )
    op.create_index(
        op.f("ix_catalogue_imports_status"), "catalogue_imports", ["status"], unique=False
    )
    op.create_table(
        "catalogue_version",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalogue_version")),
    )
    op.create_table(
        "earnings",
        sa.Column(
            "statistic",
            sa.Enum(
                "mean",
                "median",
                "p10",
                "p90",
                name="earningsstatistic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("gross_monthly_eur", sa.Integer(), nullable=False),
        sa.Column("isco_code", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("source_year", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "statistic", "isco_code", "source", "source_year", name=op.f("pk_earnings")
        ),
    )
    op.create_table(
        "labour_imbalances",
        sa.Column(
            "status",
            sa.Enum("shortage", "surplus", name="imbalancestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("isco_code", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("source_year", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "isco_code", "source", "source_year", name=op.f("pk_labour_imbalances")
        ),
    )
    op.create_table(
        "programmes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "department",
                "vocational_institute",
                "masters",
                name="programmetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=True),
        sa.Column("institution", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("exam_fields", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("duration_years", sa.Double(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("admission_note", sa.Text(), nullable=True),
        sa.Column("source_year", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("study_field_override", sa.Text(), nullable=True),
        sa.Column("department", sa.Text(), nullable=True),
        sa.Column("semester_count", sa.Integer(), nullable=True),
        sa.Column("ects", sa.Integer(), nullable=True),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("study_modes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_tuition", sa.Boolean(), nullable=True),
        sa.Column("tuition_min", sa.Integer(), nullable=True),
        sa.Column("tuition_max", sa.Integer(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("speciality", "institute", name="vocationalkind", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("sector", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_programmes")),
        sa.UniqueConstraint("external_id", name=op.f("uq_programmes_external_id")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "revocations",
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("store_transaction_id", sa.Text(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("store", "store_transaction_id", name=op.f("pk_revocations")),
    )
    op.create_table(
        "shortage_indexes",
        sa.Column("shortage_index", sa.Double(), nullable=False),
        sa.Column("isco_code", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("source_year", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "isco_code", "source", "source_year", name=op.f("pk_shortage_indexes")
        ),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("app", "staff", name="codepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "staff_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_sessions")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("student", "mentor", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum("lyceum", "university", "graduate", name="stage", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("school_year", sa.Integer(), nullable=True),
        sa.Column("exam_field", sa.Integer(), nullable=True),
        sa.Column("exam_year", sa.Integer(), nullable=True),
        sa.Column("age_confirmed", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("el", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "dimension_scores",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("streak_days", sa.Integer(), nullable=False),
        sa.Column("last_active_date", sa.Date(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("push_reminders", sa.Boolean(), nullable=False),
        sa.Column("email_reminders", sa.Boolean(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_users_google_subject")),
    )
    op.create_index(op.f("ix_users_push_token"), "users", ["push_token"], unique=False)
    op.create_table(
        "advisor_exchanges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("reply_id", sa.Uuid(), nullable=False),
        sa.Column("reply", sa.Text(), nullable=False),
        sa.Column("programme_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_safety_reply", sa.Boolean(), nullable=False),
        sa.Column("had_pass", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_advisor_exchanges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "question_id", name=op.f("pk_advisor_exchanges")),
    )
    op.create_index(
        op.f("ix_advisor_exchanges_user_id_sequence_number"),
        "advisor_exchanges",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "advisor_reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_advisor_reservations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_advisor_reservations")),
    )
    op.create_index(
        op.f("ix_advisor_reservations_user_id"), "advisor_reservations", ["user_id"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_email", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "signed_out",
                "downloaded_proof",
                "approved_application",
                "rejected_application",
                "suspended_mentor",
                "resolved_report",
                "removed_review",
                "added_deadline",
                "edited_deadline",
                "deleted_deadline",
                "changed_study_field",
                "uploaded_import",
                "applied_import",
                "confirmed_deactivation",
                "discarded_import",
                "exported_list",
                name="staffaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_user_id"), "audit_entries", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "badges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "first_questionnaire",
                "streak_7",
                "streak_30",
                "comparer",
                name="badgecode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_badges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "code", name=op.f("pk_badges")),
    )
    op.create_table(
        "blocks",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["users.id"], name=op.f("fk_blocks_mentor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_blocks_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", "mentor_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_mentor_id"), "blocks", ["mentor_id"], unique=False)
    op.create_table(
        "comparisons",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_comparisons_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_comparisons")),
    )
    op.create_table(
        "cutoff_scores",
        sa.Column("programme_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "gel_general", "epal_general", name="cutoffcategory", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["programme_id"],
            ["programmes.id"],
            name=op.f("fk_cutoff_scores_programme_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("programme_id", "year", "category", name=op.f("pk_cutoff_scores")),
    )
    op.create_table(
        "deadlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("exam_year", sa.Integer(), nullable=True),
        sa.Column("is_exam_start", sa.Boolean(), nullable=False),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "exam_year IS NOT NULL OR NOT is_exam_start",
            name=op.f("ck_deadlines_exam_start_has_year"),
        ),
        sa.CheckConstraint(
            "user_id IS NULL OR exam_year IS NULL", name=op.f("ck_deadlines_only_system_has_year")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deadlines_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deadlines")),
        sa.UniqueConstraint("external_id", name=op.f("uq_deadlines_external_id")),
    )
    op.create_index(
        op.f("ix_deadlines_next_reminder_at"), "deadlines", ["next_reminder_at"], unique=False
    )
    op.create_index(op.f("ix_deadlines_user_id"), "deadlines", ["user_id"], unique=False)
    op.create_index(
        "uq_deadlines_exam_start_per_year",
        "deadlines",
        ["exam_year"],
        unique=True,
        postgresql_where=sa.text("is_exam_start"),
    )
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("suggestions", "pass", name="entitlementkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("store_transaction_id", sa.Text(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("used_message_count", sa.Integer(), nullable=False),
        sa.Column("next_acknowledgement_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'pass') = (expires_at IS NOT NULL)",
            name=op.f("ck_entitlements_only_passes_expire"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint(
            "store", "store_transaction_id", name=op.f("uq_entitlements_store_store_transaction_id")
        ),
    )
    op.create_index(
        "ix_entitlements_next_acknowledgement_at",
        "entitlements",
        ["next_acknowledgement_at"],
        unique=False,
        postgresql_where=sa.text("next_acknowledgement_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)
    op.create_table(
        "free_message_usages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("used_message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_free_message_usages_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_free_message_usages")),
    )
    op.create_table(
        "grade_sheets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exam_field", sa.Integer(), nullable=True),
        sa.Column("grades", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_grade_sheets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_grade_sheets")),
    )
    op.create_table(
        "mentors",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("programme_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                name="mentorstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("proof_file_name", sa.Text(), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["programme_id"], ["programmes.id"], name=op.f("fk_mentors_programme_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mentors_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_mentors")),
    )
    op.create_index(op.f("ix_mentors_programme_id"), "mentors", ["programme_id"], unique=False)
    op.create_table(
        "minimum_grades",
        sa.Column("programme_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("minimum_grade", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["programme_id"],
            ["programmes.id"],
            name=op.f("fk_minimum_grades_programme_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("programme_id", "year", "subject", name=op.f("pk_minimum_grades")),
    )
    op.create_table(
        "questionnaire_answers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.SmallInteger(), nullable=False),
        sa.Column("value", sa.SmallInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "item_id BETWEEN 1 AND 24", name=op.f("ck_questionnaire_answers_item_id_range")
        ),
        sa.CheckConstraint(
            "value BETWEEN 1 AND 5", name=op.f("ck_questionnaire_answers_value_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_questionnaire_answers_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_questionnaire_answers")),
    )
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_queued_mails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mails")),
    )
    op.create_index(
        op.f("ix_queued_mails_next_attempt_at"), "queued_mails", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_queued_mails_user_id"), "queued_mails", ["user_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("programme_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_reviews_rating_range")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reviews_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["programme_id"], ["programmes.id"], name=op.f("fk_reviews_programme_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "author_id", "programme_id", name=op.f("uq_reviews_author_id_programme_id")
        ),
    )
    op.create_index(op.f("ix_reviews_programme_id"), "reviews", ["programme_id"], unique=False)
    op.create_table(
        "shortlist_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("programme_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["programme_id"],
            ["programmes.id"],
            name=op.f("fk_shortlist_entries_programme_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shortlist_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "programme_id", name=op.f("pk_shortlist_entries")),
    )
    op.create_index(
        op.f("ix_shortlist_entries_programme_id"),
        "shortlist_entries",
        ["programme_id"],
        unique=False,
    )
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("mentor_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            using="gist",
            name="ex_slots_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["users.id"], name=op.f("fk_slots_mentor_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slots")),
    )
    op.create_index(
        op.f("ix_slots_mentor_id_starts_at"), "slots", ["mentor_id", "starts_at"], unique=False
    )
    op.create_table(
        "subject_weights",
        sa.Column("programme_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("exam_field", sa.Integer(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("weight_percent", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["programme_id"],
            ["programmes.id"],
            name=op.f("fk_subject_weights_programme_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "programme_id", "year", "exam_field", "subject", name=op.f("pk_subject_weights")
        ),
    )
    op.create_table(
        "xp_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "questionnaire",
                "advisor_question",
                "deadline_done",
                name="xpkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("action_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_xp_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", "action_id", name=op.f("pk_xp_events")),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column("entitlement_id", sa.Uuid(), nullable=True),
        sa.Column("student_id", sa.Uuid(), nullable=True),
        sa.Column("mentor_id", sa.Uuid(), nullable=True),
        sa.Column("programme_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "booked",
                "done",
                "cancelled",
                "no_show",
                name="bookingstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_mentor_joined", sa.Boolean(), nullable=False),
        sa.Column("has_connected", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["entitlement_id"],
            ["entitlements.id"],
            name=op.f("fk_bookings_entitlement_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["users.id"], name=op.f("fk_bookings_mentor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["programme_id"], ["programmes.id"], name=op.f("fk_bookings_programme_id")
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["slots.id"], name=op.f("fk_bookings_slot_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_bookings_student_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("entitlement_id", name=op.f("uq_bookings_entitlement_id")),
        sa.UniqueConstraint("slot_id", name=op.f("uq_bookings_slot_id")),
    )
    op.create_index(op.f("ix_bookings_mentor_id"), "bookings", ["mentor_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_starts_at"),
        "bookings",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("state = 'booked'"),
    )
    op.create_index(op.f("ix_bookings_student_id"), "bookings", ["student_id"], unique=False)
    op.create_table(
        "deadline_completions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("deadline_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["deadline_id"],
            ["deadlines.id"],
            name=op.f("fk_deadline_completions_deadline_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_deadline_completions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "deadline_id", name=op.f("pk_deadline_completions")),
    )
    op.create_index(
        op.f("ix_deadline_completions_deadline_id"),
        "deadline_completions",
        ["deadline_id"],
        unique=False,
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("deadline_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("days_before", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["deadline_id"],
            ["deadlines.id"],
            name=op.f("fk_reminders_deadline_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reminders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
        sa.UniqueConstraint(
            "deadline_id",
            "user_id",
            "due_date",
            "days_before",
            name=op.f("uq_reminders_deadline_id_user_id_due_date_days_before"),
        ),
    )
    op.create_index(op.f("ix_reminders_user_id"), "reminders", ["user_id"], unique=False)
    op.create_table(
        "call_rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_join_id", sa.Uuid(), nullable=True),
        sa.Column("mentor_join_id", sa.Uuid(), nullable=True),
        sa.Column("negotiation_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["bookings.id"], name=op.f("fk_call_rooms_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_rooms")),
    )
    op.create_table(
        "reminder_deliveries",
        sa.Column("reminder_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("push", "email", name="channel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["reminder_id"],
            ["reminders.id"],
            name=op.f("fk_reminder_deliveries_reminder_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("reminder_id", "channel", name=op.f("pk_reminder_deliveries")),
    )
    op.create_index(
        op.f("ix_reminder_deliveries_channel_next_attempt_at"),
        "reminder_deliveries",
        ["channel", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("review", "call", name="reportkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("mentor_id", sa.Uuid(), nullable=True),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("review_body", sa.Text(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reports_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["users.id"], name=op.f("fk_reports_mentor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["review_id"], ["reviews.id"], name=op.f("fk_reports_review_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_mentor_id"), "reports", ["mentor_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_review_id"), "reports", ["review_id"], unique=False)
    op.create_table(
        "call_signals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("negotiation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum("student", "mentor", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("data", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"], ["call_rooms.id"], name=op.f("fk_call_signals_room_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_signals")),
    )
    op.create_index(op.f("ix_call_signals_room_id"), "call_signals", ["room_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_call_signals_room_id"), table_name="call_signals")
    op.drop_table("call_signals")
    op.drop_index(op.f("ix_reports_review_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_mentor_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        op.f("ix_reminder_deliveries_channel_next_attempt_at"), table_name="reminder_deliveries"
    )
    op.drop_table("reminder_deliveries")
    op.drop_table("call_rooms")
    op.drop_index(op.f("ix_reminders_user_id"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_deadline_completions_deadline_id"), table_name="deadline_completions")
    op.drop_table("deadline_completions")
    op.drop_index(op.f("ix_bookings_student_id"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_starts_at"),
        table_name="bookings",
        postgresql_where=sa.text("state = 'booked'"),
    )
    op.drop_index(op.f("ix_bookings_mentor_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_table("xp_events")
    op.drop_table("subject_weights")
    op.drop_index(op.f("ix_slots_mentor_id_starts_at"), table_name="slots")
    op.drop_table("slots")
    op.drop_index(op.f("ix_shortlist_entries_programme_id"), table_name="shortlist_entries")
    op.drop_table("shortlist_entries")
    op.drop_index(op.f("ix_reviews_programme_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_queued_mails_user_id"), table_name="queued_mails")
    op.drop_index(op.f("ix_queued_mails_next_attempt_at"), table_name="queued_mails")
    op.drop_table("queued_mails")
    op.drop_table("questionnaire_answers")
    op.drop_table("minimum_grades")
    op.drop_index(op.f("ix_mentors_programme_id"), table_name="mentors")
    op.drop_table("mentors")
    op.drop_table("grade_sheets")
    op.drop_table("free_message_usages")
    op.drop_index(op.f("ix_entitlements_user_id"), table_name="entitlements")
    op.drop_index(
        "ix_entitlements_next_acknowledgement_at",
        table_name="entitlements",
        postgresql_where=sa.text("next_acknowledgement_at IS NOT NULL"),
    )
    op.drop_table("entitlements")
    op.drop_index(
        "uq_deadlines_exam_start_per_year",
        table_name="deadlines",
        postgresql_where=sa.text("is_exam_start"),
    )
    op.drop_index(op.f("ix_deadlines_user_id"), table_name="deadlines")
    op.drop_index(op.f("ix_deadlines_next_reminder_at"), table_name="deadlines")
    op.drop_table("deadlines")
    op.drop_table("cutoff_scores")
    op.drop_table("comparisons")
    op.drop_index(op.f("ix_blocks_mentor_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("badges")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_user_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_advisor_reservations_user_id"), table_name="advisor_reservations")
    op.drop_table("advisor_reservations")
    op.drop_index(
        op.f("ix_advisor_exchanges_user_id_sequence_number"), table_name="advisor_exchanges"
    )
    op.drop_table("advisor_exchanges")
    op.drop_index(op.f("ix_users_push_token"), table_name="users")
    op.drop_table("users")
    op.drop_table("staff_sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("shortage_indexes")
    op.drop_table("revocations")
    op.drop_table("rate_limit_counters")
    op.drop_table("programmes")
    op.drop_table("labour_imbalances")
    op.drop_table("earnings")
    op.drop_table("catalogue_version")
    op.drop_index(op.f("ix_catalogue_imports_status"), table_name="catalogue_imports")
    op.drop_table("catalogue_imports")
