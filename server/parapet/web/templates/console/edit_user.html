{% extends "console/layout.html" %}
{% import "console/user_macros.html" as user_macros %}
{% import "macros/forms.html" as forms %}

{% block title %}{{ user.name }}{% endblock %}
{% block description %}{{ user.email }}{% endblock %}

{% block content %}
<div class="columns">
  {% call forms.post(class="card padded stack") %}
    {{ forms.field(form.name, autocomplete="off") }}
    {{ user_macros.role_field(form.role) }}
    {{ forms.actions("Save changes", url_for(".list_users")) }}
  {% endcall %}
  <section class="card padded stack">
    <div class="row spread"><h2>Access</h2>{{ user_macros.status_badge(user) }}</div>
    {% if user.status == "disabled" %}
    <p class="secondary">This user can't sign in. Re-enabling gives them their projects back.</p>
    {% call forms.post(url_for(".enable_user", user_id=user.id)) %}<button class="button">Re-enable user</button>{% endcall %}
    {% else %}
    <p class="secondary">A disabled user is signed out as soon as their phone is online. Their reports stay, and you can re-enable them later.</p>
    {% if not user.email_verified %}
    {% call forms.post(url_for(".resend_invitation", user_id=user.id)) %}<button class="button">Resend invitation</button>{% endcall %}
    {% endif %}
    {% call forms.post(url_for(".disable_user", user_id=user.id)) %}<button class="button danger">Disable user</button>{% endcall %}
    {% endif %}
  </section>
</div>
{% endblock %}
