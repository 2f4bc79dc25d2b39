{% import "macros/forms.html" as forms %}

{% macro email_form(form, next_path, is_main_action) %}
{% call forms.post(url_for("web.sign_in.enter_email", next=next_path)) %}
  {{ forms.field(form.email, autofocus=is_main_action) }}
  <button class="button {{ 'primary' if is_main_action }}">E-mail me a code</button>
  <button class="button {{ 'plain' if not is_main_action }}" name="use_password">Use my password</button>
{% endcall %}
{% endmacro %}

{% macro heading(next_path) %}
<h1 class="title">Sign in to {{ "the admin console" if next_path.startswith("/console") else "read the report" if next_path.startswith("/r/") else "see your projects" }}</h1>
{% endmacro %}
