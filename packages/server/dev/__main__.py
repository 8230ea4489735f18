"""Django's command line with the development settings: `python -m dev COMMAND`."""

import os

from django.core.management import execute_from_command_line

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
execute_from_command_line()
