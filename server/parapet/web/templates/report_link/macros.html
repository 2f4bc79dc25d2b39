{% import "macros/ui.html" as ui %}

{% macro open_in_app(link, class) %}
<a class="button {{ class }}" href="{{ link.app_url }}">{{ ui.icon("phone") }}Open in Parapet</a>
{% endmacro %}

{% macro qr_figure(qr_code) %}
<figure class="qr-code">
  {{ qr_code }}
  <figcaption class="small">Scan to open it on your phone</figcaption>
</figure>
{% endmacro %}

{% macro units_switch(path, current_units) %}
<nav class="units-switch" aria-label="Units">
  {% for units, label in [("imperial", "Feet"), ("metric", "Metres")] %}
  <a href="{{ path }}?units={{ units }}"{% if units == current_units %} aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endmacro %}
