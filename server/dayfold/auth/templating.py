"""Mail and browser pages that are rendered from the files in `dayfold/templates`."""

import html
from pathlib import Path
from string import Template

import aiofiles
import structlog

from dayfold.auth.errors import MailUnavailableError
from dayfold.context import Context
from dayfold.integrations.smtp import MailDeliveryError, OutgoingMail

TEMPLATE_DIRECTORY = Path(__file__).parent.parent / "templates"

logger = structlog.get_logger()


async def render_page(template_name: str, **values: str) -> str:
    escaped_values = {name: html.escape(value) for name, value in values.items()}
    content = await _render_file(f"{template_name}.html", escaped_values)
    return await _render_file("layout.html", {"content": content})


async def send_templated_mail(
    context: Context, template_name: str, *, recipient: str, subject: str, **values: str
) -> None:
    mail = OutgoingMail(
        recipient=recipient,
        subject=subject,
        text=await _render_file(f"{template_name}.txt", values),
        html=await render_page(template_name, **values),
    )
    try:
        await context.integrations.mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.error("mail_delivery_failed", template_name=template_name, reason=str(error))
        raise MailUnavailableError(f"The {template_name} mail could not be sent") from error


async def _render_file(file_name: str, values: dict[str, str]) -> str:
    async with aiofiles.open(TEMPLATE_DIRECTORY / file_name, encoding="utf-8") as file:
        return Template(await file.read()).substitute(values)
