{% import "macros/ui.html" as ui %}

{% macro post(action=none, class="stack", enctype=none) %}
<form method="post" novalidate{{ {"action": action, "class": class, "enctype": enctype} | xmlattr }}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  {{ caller() }}
</form>
{% endmacro %}

{% macro field_message(field) %}
{% if field.errors %}
<p class="field-error" id="{{ field.id }}-message" role="alert">{{ ui.icon("alert") }}<span>{{ field.errors[0] }}</span></p>
{% elif field.description %}
<p class="secondary small" id="{{ field.id }}-message">{{ field.description }}</p>
{% endif %}
{% endmacro %}

{% macro field(field) %}
<div class="field">
  {{ field.label(class="field-label") }}
  {{ field(
    class="input",
    aria_invalid="true" if field.errors else false,
    aria_describedby=field.id ~ "-message" if field.errors or field.description else false,
    **kwargs
  ) }}
  {{ field_message(field) }}
</div>
{% endmacro %}

{% macro checkbox(field) %}
<div class="field">
  <div class="choices">
    <label class="choice">{{ field() }}<span><strong>{{ field.label.text }}</strong> <small>{{ field.description }}</small></span></label>
  </div>
  {% if field.errors %}{{ field_message(field) }}{% endif %}
</div>
{% endmacro %}

{# For a form that is longer than a phone's screen, where an error can be out of sight. #}
{% macro error_summary(form) %}
{% if form.errors %}{{ ui.banner("Not saved yet. Check the marked fields.", "error") }}{% endif %}
{% endmacro %}

{# Radio buttons or checkboxes. The caller renders the second line of the option at an index. #}
{% macro choices(field, filter_label=none) %}
<fieldset class="field">
  <legend class="field-label">{{ field.label.text }}</legend>
  {% if filter_label %}
  <input class="input" type="search" placeholder="{{ filter_label }}" aria-label="{{ filter_label }}" data-filters-choices hidden>
  {% endif %}
  <div class="choices">
    {% for option in field %}
    <label class="choice">{{ option() }}<span><strong>{{ option.label.text }}</strong> <small>{{ caller(loop.index0) }}</small></span></label>
    {% endfor %}
    <p class="no-choices footnote">No matches</p>
  </div>
  {{ field_message(field) }}
</fieldset>
{% endmacro %}

{% macro actions(submit_label, cancel_url) %}
<div class="row wrap">
  <button class="button primary">{{ submit_label }}</button>
  <a class="button plain" href="{{ cancel_url }}">Cancel</a>
</div>
{% endmacro %}

{% macro sign_out(label, next_path, class="button plain", icon_name=none) %}
{% call post(url_for("web.sign_in.sign_out", next=next_path)) %}<button class="{{ class }}">{{ ui.icon(icon_name) if icon_name }}{{ label }}</button>{% endcall %}
{% endmacro %}
