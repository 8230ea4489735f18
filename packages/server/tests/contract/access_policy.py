"""Who may call each route, stated apart from the views so that a view's mistake shows."""

import re

ROLES = {"rider", "driver", "staff"}
EVERYONE = {*ROLES, "anonymous"}

# The first pattern that matches the start of a path applies; a path without one is the rider's.
POLICY = [
    (r"/(config|health|t|auth/(request-code|verify)|payments/(webhook|return))$", EVERYONE),
    (r"/staff/", {"staff"}),
    (r"/driver/", {"driver"}),
    (r"/(me|me/push-token|auth/sign-out|emergencies|notifications.*)$", ROLES),
    (r"/ratings/[^/]+/photo$", {"rider", "staff"}),
    (r"/support/threads/[^/]+/(messages|read)$", {"rider", "staff"}),
]


def get_allowed_roles(path):
    return next((roles for pattern, roles in POLICY if re.match(pattern, path)), {"rider"})
