"""Who may call each operation. Every operation under /ops/ is for ops alone."""

PUBLIC = {
    "check_liveness",
    "check_readiness",
    "get_basemap_tile",
    "get_config",
    "list_service_areas",
    "request_code",
    "verify_code",
}

# No account is needed, but a signature or a link's token is.
SECRET_HOLDER = {"download_photo", "get_shared_tracking"}

# Any signed-in user, on their own data or on map data.
SIGNED_IN = {
    "add_identifier",
    "add_payment_method",
    "check_driver_age",
    "compute_route",
    "compute_tier_prices",
    "create_driver_application",
    "create_quote",
    "delete_account",
    "get_deletion_preview",
    "get_driver_application",
    "get_me",
    "get_slot_calendar",
    "get_unread_counts",
    "list_jobs",
    "list_payment_methods",
    "list_recent_addresses",
    "list_saved_addresses",
    "list_support_threads",
    "register_device",
    "renew_insurance",
    "reverse_geocode",
    "sign_out",
    "suggest_places",
    "update_me",
    "upload_photo",
}

# Any driver, on their own data.
DRIVER = {
    "get_driver_state",
    "get_earnings",
    "get_earnings_week",
    "go_offline",
    "go_online",
    "list_payouts",
    "send_pings",
    "update_payout_account",
}

# Only a party to the record that the path or the body names.
OWNER = {
    "cancel_job",
    "create_job",
    "create_rating",
    "create_support_thread",
    "create_tracking_link",
    "get_job",
    "get_job_chat",
    "get_payout",
    "get_receipt",
    "get_support_thread",
    "get_tracking_link",
    "keep_waiting",
    "list_job_messages",
    "list_support_messages",
    "pay_job",
    "remove_payment_method",
    "replace_driver",
    "report_failed_pickup",
    "respond_to_offer",
    "revoke_tracking_link",
    "send_job_message",
    "send_support_message",
    "set_default_payment_method",
    "tip_driver",
    "complete_job",
    "delete_job_photo",
    "start_job",
    "upload_job_photo",
    "withdraw_from_job",
}

# The id in the request is scoped to the caller, so another user's id names nothing of theirs.
CALLER_SCOPED = {"delete_saved_address", "get_quote_job", "mark_read", "save_address"}

# A former driver's queued work is accepted as evidence, and they may ask support about the job.
OPEN_TO_FORMER_DRIVER = {
    "complete_job",
    "create_support_thread",
    "delete_job_photo",
    "start_job",
    "upload_job_photo",
    "withdraw_from_job",
}
