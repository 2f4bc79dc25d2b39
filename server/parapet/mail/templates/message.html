{# Mail clients need table layout and inline styles. The style block only adds variants. #}
{% macro wrapped_parts(text) -%}
{% for part in text.split(" · ") %}<span style="display: inline-block; max-width: 100%;">{{ part }}{{ " ·" if not loop.last }}</span>{{ " " if not loop.last }}{% endfor %}
{%- endmacro %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ content.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0e151d !important; }
      .card { background: #18222e !important; border-color: #2c3b4d !important; }
      .card, .inset { color: #ecf0f5 !important; }
      .inset { background: #222f3e !important; }
      .inset td { border-color: #2c3b4d !important; }
      .footnote, .label { color: #9dabbc !important; }
      .value { color: #ecf0f5 !important; }
      .value.high { color: #fca5a5 !important; }
      .value.medium { color: #fcc66b !important; }
      .value.success { color: #7fdca0 !important; }
    }
    @media (max-width: 420px) {
      .header, .card, .footnote { padding-right: 16px !important; padding-left: 16px !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; padding: 24px 16px; background: #f4f6f9; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 520px; table-layout: fixed;">
    <tr>
      <td class="header" style="padding: 18px 28px; border: 1px solid #dce2ea; border-radius: 12px 12px 0 0; background: #ffffff; color: #16222f; font-size: 18px; font-weight: 700; overflow-wrap: break-word;">
        {% set width, height = letterhead.fit_logo(140, 40) if logo_path else (36, 36) %}
        <img src="{{ public_url }}{{ logo_path or '/assets/logo.png' }}" width="{{ width | round | int }}" height="{{ height | round | int }}" alt="" style="margin-right: 8px; border: 0; border-radius: 8px; vertical-align: middle;">
        <span style="display: inline-block; max-width: 100%; vertical-align: middle;">{{ org_name }}</span>
      </td>
    </tr>
    <tr>
      <td class="card" style="padding: 28px 28px 12px; border: 1px solid #dce2ea; border-top: 0; border-radius: 0 0 12px 12px; background: #ffffff; color: #16222f; font-size: 16px; line-height: 24px; overflow-wrap: break-word;">
        <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px;">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin: 0 0 16px;">{{ paragraph }}</p>
        {% endfor %}
        {% if content.code %}
        <p class="inset" style="margin: 0 0 16px; padding: 20px 0; border-radius: 10px; background: #eaeef4; font-size: 34px; font-weight: 700; letter-spacing: 8px; line-height: 40px; text-align: center;">{{ content.code }}</p>
        {% endif %}
        {% if content.quote %}
        <p class="inset" style="margin: 0 0 16px; padding: 14px 16px; border-radius: 10px; background: #eaeef4; white-space: pre-line;">{{ content.quote }}</p>
        {% endif %}
        {% if content.result %}
        {% set colors = {"high": "#b91c1c", "medium": "#9a4a06", "success": "#15733a"} %}
        <table class="inset" cellpadding="0" cellspacing="0" style="width: 100%; margin: 0 0 16px; border-radius: 10px; background: #f4f6f9; color: #16222f; font-size: 16px;">
          <tr><th colspan="2" style="padding: 12px 16px; text-align: left;">{{ wrapped_parts(content.result.title) }}</th></tr>
          {% for figure in content.result.figures %}
          <tr>
            <td class="label" style="padding: 9px 16px; border-top: 1px solid #dce2ea; color: #556374;">{{ figure.label }}</td>
            <td class="value {{ figure.tone }}" style="padding: 9px 16px; border-top: 1px solid #dce2ea; color: {{ colors.get(figure.tone, '#16222f') }}; font-weight: 700; text-align: right;">{{ figure.value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endif %}
        {% for link in content.links %}
        <p style="margin: 0 0 16px;"><a href="{{ link.url }}" style="display: block; padding: 14px 20px; border-radius: 12px; {{ 'background: #2563eb; color: #ffffff;' if loop.first else 'background: #e6eefe; color: #1d56d8;' }} font-weight: 600; text-align: center; text-decoration: none;">{{ link.label }}</a></p>
        {% endfor %}
      </td>
    </tr>
    <tr>
      <td class="footnote" style="padding: 16px 28px; color: rgb(85, 99, 116); font-size: 13px; line-height: 19px; text-align: center; overflow-wrap: break-word;">
        <p style="margin: 0 0 12px;">{{ content.footnote }}{% if content.footer_link %} <a href="{{ content.footer_link.url }}" style="color: inherit;">{{ content.footer_link.label }}</a>{% endif %}</p>
        <p style="margin: 0 0 12px;"><strong>{{ org_name }}</strong>{% for line in letterhead.contact_lines %}<br>{{ wrapped_parts(line) }}{% endfor %}</p>
        {% if content.result and letterhead.disclaimer %}
        <p style="margin: 0 0 12px; font-size: 12px; white-space: pre-line;">{{ letterhead.disclaimer }}</p>
        {% endif %}
        <p style="margin: 0;">Sent with Parapet</p>
      </td>
    </tr>
  </table>
</body>
</html>
