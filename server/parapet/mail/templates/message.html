{# Mail clients need table layout and inline styles. The style block only adds dark mode. #}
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
      .footnote { color: #9dabbc !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; padding: 24px 16px; background: #f4f6f9; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 520px; table-layout: fixed;">
    <tr>
      <td style="padding: 20px 28px; border-radius: 12px 12px 0 0; background: #14263f; color: #ffffff; font-size: 20px; font-weight: 700;">
        <img src="{{ public_url }}/assets/logo.png" width="36" height="36" alt="" style="margin-right: 8px; border: 0; vertical-align: middle;">
        <span style="vertical-align: middle;">Parapet</span>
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
        {% for link in content.links %}
        <p style="margin: 0 0 16px;"><a href="{{ link.url }}" style="display: block; padding: 14px 20px; border-radius: 12px; {{ 'background: #2563eb; color: #ffffff;' if loop.first else 'background: #e6eefe; color: #1d56d8;' }} font-weight: 600; text-align: center; text-decoration: none;">{{ link.label }}</a></p>
        {% endfor %}
      </td>
    </tr>
    <tr>
      <td class="footnote" style="padding: 16px 28px; color: rgb(85, 99, 116); font-size: 13px; line-height: 19px; text-align: center;">{{ content.footnote }}</td>
    </tr>
  </table>
</body>
</html>
