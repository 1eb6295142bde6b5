from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from jinja2 import Environment, PackageLoader, select_autoescape

from holdall.auth.codes import CODE_LIFETIME
from holdall.settings import Settings

_templates = Environment(loader=PackageLoader("holdall.auth"), autoescape=select_autoescape())
TEXT_TEMPLATE = _templates.get_template("code.txt")
HTML_TEMPLATE = _templates.get_template("code.html")


def build_code_message(settings: Settings, email: str, code: str) -> EmailMessage:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = email
    message["Subject"] = f"{code} is your Holdall sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(TEXT_TEMPLATE.render(context))
    message.add_alternative(HTML_TEMPLATE.render(context), subtype="html")
    return message
