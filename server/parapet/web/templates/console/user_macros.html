{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}
{% set ROLE_DESCRIPTIONS = {
  "inspector": "Inspects roofs and runs AI analysis",
  "foreman": "Files the crew's daily report",
  "estimator": "Records takeoffs and reviews quantities",
  "admin": "Sees every project, and manages users and credits",
  "viewer": "Reads and comments on submitted reports",
} %}

{% macro role_field(field) %}
{% call(index) forms.choices(field) %}{{ ROLE_DESCRIPTIONS[field.choices[index][0]] }}{% endcall %}
{% endmacro %}

{% macro status_badge(user) -%}
{% if user.status == "disabled" %}{{ ui.badge("Disabled", "error") }}
{%- elif user.email_verified %}{{ ui.badge("Active", "success") }}
{%- else %}{{ ui.badge("Invited", "info") }}{% endif %}
{%- endmacro %}
