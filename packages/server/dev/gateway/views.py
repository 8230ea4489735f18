"""The fake gateway's hosted page, whose buttons post the webhook to the real endpoint."""

from datetime import datetime
from pathlib import Path
from urllib.request import Request, urlopen

from django.core import signing
from django.http import Http404, HttpRequest, HttpResponse
from django.template import Context, Template
from django.views.decorators.clickjacking import xframe_options_sameorigin
from django.views.decorators.csrf import csrf_exempt

from dev.gateway.fake import build_webhook
from maqadi.bookings.gateway import GatewayResult, build_return_url, build_webhook_url
from maqadi.common.clock import get_current_time

PAGE_PATH = Path(__file__).with_name("page.html")
WEBHOOK_TIMEOUT_SECONDS = 10


@csrf_exempt
@xframe_options_sameorigin
def serve_payment_page(request: HttpRequest, token: str) -> HttpResponse:
    try:
        session_id, amount_iqd, expires_at = signing.loads(token)
    except signing.BadSignature as error:
        raise Http404("The token names no gateway session.") from error
    is_expired = datetime.fromisoformat(expires_at) <= get_current_time()
    is_decided = request.method == "POST" and not is_expired
    if is_decided:
        is_successful = request.POST.get("decision") == "succeed"
        _post_webhook(GatewayResult(session_id, amount_iqd, is_successful))
    context = {
        "session_id": session_id,
        "amount": f"{amount_iqd:,}",
        "is_expired": is_expired,
        "is_decided": is_decided,
        "return_url": build_return_url(),
    }
    return HttpResponse(Template(PAGE_PATH.read_text("utf-8")).render(Context(context)))


def _post_webhook(result: GatewayResult) -> None:
    body, headers = build_webhook(result)
    request = Request(build_webhook_url(), body, {**headers, "Content-Type": "application/json"})
    urlopen(request, timeout=WEBHOOK_TIMEOUT_SECONDS).close()
