{# The caller renders an action beside the heading. #}
{% macro status_card(statuses) %}
<section class="card padded stack tight" id="viewers">
  <div class="row spread"><h2>Who has opened it</h2>{{ caller() if caller }}</div>
  {% for status in statuses %}
  <div><strong>{{ status.name }}</strong><p class="secondary small">{{ status.description }}</p></div>
  {% else %}
  <p class="secondary small">No viewer receives this report yet.</p>
  {% endfor %}
</section>
{% endmacro %}
