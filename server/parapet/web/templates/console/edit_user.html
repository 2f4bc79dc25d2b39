{% extends "console/layout.html" %}
{% import "console/user_macros.html" as user_macros %}
{% import "macros/forms.html" as forms %}

{% block title %}{{ user.name }}{% endblock %}
{% block description %}{{ user.email }}{% endblock %}

{% block content %}
{% call forms.post() %}
  {{ form.shown_values }}
  {{ forms.error_summary(form) }}
  <div class="columns even">
    <div class="card padded stack">
      {{ forms.field(form.name, autocomplete="off") }}
      {% if not user.email_verified %}
      {{ forms.field(form.email, autocomplete="off") }}
      {% elif form.email.errors %}
      {{ forms.field_message(form.email) }}
      {% endif %}
      {{ user_macros.role_field(form.role) }}
    </div>
    <div class="card padded stack">
      {{ forms.checkbox(form.has_access_to_all_projects) }}
      {% if form.added_customer_name.choices | length > 1 %}{{ forms.field(form.added_customer_name) }}{% endif %}
      {% if form.projects %}
      {% call(index) forms.choices(form.project_ids, filter_label="Find a project") %}
        {{ [form.projects[index].customer_name, form.projects[index].site_address_label] | join_parts }}
      {% endcall %}
      {% endif %}
    </div>
  </div>
  {{ forms.actions("Save changes", url_for(".list_users")) }}
{% endcall %}
<section class="card padded stack">
  <div class="row"><h2>Access</h2>{{ user_macros.status_badge(user) }}</div>
  {% if user.status == "disabled" %}
  <p class="secondary">This user can't sign in. Re-enabling gives them their projects back.</p>
  {% elif user.email_verified %}
  <p class="secondary">A disabled user is signed out as soon as their phone is online. Their reports stay, and you can re-enable them later.</p>
  {% else %}
  <p class="secondary">They haven't signed in yet. Correct the address above to send a new invitation. Withdrawing removes the user and their assignments.</p>
  {% endif %}
  <div class="row wrap">
    {% if user.status == "disabled" %}
    {% call forms.post(url_for(".enable_user", user_id=user.id)) %}<button class="button">Re-enable user</button>{% endcall %}
    {% else %}
    {% if not user.email_verified %}
    {% call forms.post(url_for(".resend_invitation", user_id=user.id)) %}<button class="button">Resend invitation</button>{% endcall %}
    {% endif %}
    {% call forms.post(url_for(".disable_user", user_id=user.id)) %}<button class="button danger">Disable user</button>{% endcall %}
    {% endif %}
    {% if not user.email_verified %}
    {% call forms.post(url_for(".withdraw_invitation", user_id=user.id)) %}
      <button class="button danger" name="shown_email" value="{{ user.email }}">Withdraw invitation</button>
    {% endcall %}
    {% endif %}
  </div>
</section>
{% endblock %}
