{% macro logo(size) -%}
<img src="{{ url_for('web.assets.static', filename='logo.svg') }}" width="{{ size }}" height="{{ size }}" alt="">
{%- endmacro %}

{% macro company_logo(org) -%}
{% set path = get_logo_path(org) %}
{% if path %}<img class="company-logo" src="{{ path }}" alt="">{% else %}{{ logo(36) }}{% endif %}
{%- endmacro %}

{# The result of join_parts, which wraps between its parts rather than inside a date or quantity. #}
{% macro wrapped_parts(text) -%}
{% for part in text.split(" · ") %}<span class="part">{{ part }}{{ " ·" if not loop.last }}</span>{{ " " if not loop.last }}{% endfor %}
{%- endmacro %}

{% macro company_details(org) %}
<div class="secondary small">{% for line in list_contact_lines(org) %}<p>{{ wrapped_parts(line) }}</p> {% endfor %}</div>
{% if org.report_disclaimer %}<p class="secondary small multiline">{{ org.report_disclaimer }}</p>{% endif %}
{% endmacro %}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ url_for('web.static', filename='icons.svg', _anchor=name) }}"/></svg>
{%- endmacro %}

{% macro badge(label, tone="neutral") -%}
<span class="badge tone-{{ tone }}">{{ label }}</span>
{%- endmacro %}

{% macro banner(text, tone) %}
<p class="banner tone-{{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">
  {{ icon("check" if tone == "success" else "alert") }}<span>{{ text }}</span>
</p>
{% endmacro %}

{% macro flashed_messages() %}
{% for tone, text in get_flashed_messages(with_categories=true) %}{{ banner(text, tone) }}{% endfor %}
{% endmacro %}

{% macro empty_state(icon_name, title, text, heading="h2") %}
<div class="empty-state">
  {{ icon(icon_name) }}
  <{{ heading }} class="title">{{ title }}</{{ heading }}>
  <p class="secondary">{{ text }}</p>
  {% if caller %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{# `pairs` holds (label, value). A pair with an empty value is omitted. #}
{% macro facts(pairs) %}
<dl class="facts">
  {% for label, value in pairs if value %}
  <dt>{{ label }}</dt>
  <dd>{{ value }}</dd>
  {% endfor %}
</dl>
{% endmacro %}

{% macro report_state(state, is_being_revised) -%}
{% if is_being_revised %}{{ badge("Being revised", "warning") }}
{%- else %}{{ badge(state | capitalize, "neutral" if state == "draft" else "success") }}{% endif %}
{%- endmacro %}

{% macro store_links() %}
{% set links = get_store_links() %}
{% if links %}
<div class="button-group">
  {% for label, url in links.items() %}<a class="button" href="{{ url }}">{{ label }}</a>{% endfor %}
</div>
{% endif %}
{% endmacro %}
