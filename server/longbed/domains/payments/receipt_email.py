from html import escape

from longbed.core.email import Email
from longbed.core.money import format_cents
from longbed.domains.jobs.models import Job
from longbed.domains.payments.schemas import ReceiptResponse

FOOTER = "Photos are in the Longbed app, under History. If something isn't right, tap Get help there."
TOTAL_LABEL = "Total"
HTML_ROW = """\
<tr valign="top"><td style="padding:6px 16px 6px 0;color:#566070;white-space:nowrap">{label}</td>
<td align="right" style="padding:6px 0">{value}</td></tr>"""
HTML_TOTAL_ROW = '<tr><th align="left" style="padding:6px 0">{label}</th><th align="right">{value}</th></tr>'
# Some mail clients do not let a table inherit its font or color.
HTML_TABLE = """\
<table width="100%" cellspacing="0" cellpadding="0"
style="border-top:1px solid #E2E5EA;padding:8px 0;font-size:15px;line-height:22px;color:#10151D">{rows}</table>"""
HTML_PAGE = """\
<div style="background:#F5F6F8;padding:24px;font:15px/22px Helvetica,Arial,sans-serif;color:#10151D">
<div style="max-width:480px;margin:auto;background:#FFFFFF;border-radius:18px;padding:24px;overflow-wrap:anywhere">
<p style="margin:0;font-weight:bold">Longbed receipt</p>
<p style="margin:12px 0 4px;font-size:34px;line-height:40px;font-weight:bold;color:#B84A00">{total}</p>
<p style="margin:0 0 16px;color:#566070">{item}</p>
{haul_table}
{amount_table}
<p style="margin:8px 0 0;font-size:13px;color:#566070">{footer}</p>
</div>
</div>"""

type Rows = list[tuple[str, str]]


def build_receipt_email(job: Job, receipt: ReceiptResponse, *, recipient: str) -> Email:
    ended_at = job.convert_to_area_time(job.ended_at or job.created_at)
    date_text = f"{ended_at:%b} {ended_at.day}, {ended_at.year}"
    total = format_cents(receipt.total_cents)
    haul_rows = [("Date", date_text), ("Pickup", job.quote.pickup.label), ("Drop-off", job.quote.dropoff.label)]
    amount_rows = [(line.label, format_cents(line.amount_cents)) for line in receipt.lines]
    amount_rows.append((TOTAL_LABEL, total))
    if receipt.due_cents:
        amount_rows.append(("Not yet paid", format_cents(receipt.due_cents)))
    amount_rows += [("Paid with", f"{card.brand} ending in {card.last_four}") for card in receipt.cards]
    return Email(
        recipient=recipient,
        subject=f"Your Longbed receipt for {date_text}: {total}",
        text="\n\n".join([job.item_description, format_text_rows(haul_rows), format_text_rows(amount_rows), FOOTER]),
        html=HTML_PAGE.format(
            total=total,
            item=escape(job.item_description),
            haul_table=format_html_table(haul_rows),
            amount_table=format_html_table(amount_rows),
            footer=FOOTER,
        ),
    )


def format_text_rows(rows: Rows) -> str:
    return "\n".join(f"{label}: {value}" for label, value in rows)


def format_html_table(rows: Rows) -> str:
    html_rows = (
        (HTML_TOTAL_ROW if label == TOTAL_LABEL else HTML_ROW).format(label=escape(label), value=escape(value))
        for label, value in rows
    )
    return HTML_TABLE.format(rows="".join(html_rows))
