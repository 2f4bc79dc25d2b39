{% extends "console/layout.html" %}
{% import "console/user_macros.html" as user_macros %}
{% import "macros/forms.html" as forms %}

{% block title %}Invite user{% endblock %}
{% block description %}They get an e-mail, and sign in with a code. Add them to projects afterwards.{% endblock %}

{% block content %}
<div class="columns">
  {% call forms.post(class="card padded stack") %}
    {{ form.idempotency_key }}
    {{ forms.field(form.name, autofocus=true, autocomplete="off") }}
    {{ forms.field(form.email, autocomplete="off") }}
    {{ user_macros.role_field(form.role) }}
    {{ forms.actions("Send invitation", url_for(".list_users")) }}
  {% endcall %}
</div>
{% endblock %}
