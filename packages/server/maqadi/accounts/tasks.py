"""Periodic tasks of accounts."""

from maqadi.accounts.sign_in import delete_old_codes
from maqadi.common.periodic import periodic_task


@periodic_task(interval_seconds=3600)
def purge_sign_in_codes() -> None:
    delete_old_codes()
