{% import "macros/ui.html" as ui %}

{% macro toolbar(page, search_label, search_controls) %}
<div class="toolbar row spread">
  <form class="search-form row wrap" role="search">
    <div class="search">
      {{ ui.icon("search") }}
      <input class="input" type="search" name="search" value="{{ page.search_text }}" placeholder="{{ search_label }}" aria-label="{{ search_label }}">
    </div>
    {{ search_controls }}
    {% if page.filter_name %}<input type="hidden" name="filter" value="{{ page.filter_name }}">{% endif %}
  </form>
  {% if page.filter_names %}
  <nav class="chips" aria-label="Filter">
    {% for name in [none] + page.filter_names %}
    <a class="chip" href="{{ page.get_url(filter=name) }}" {% if name == page.filter_name %}aria-current="true"{% endif %}>{{ name or "All" }}</a>
    {% endfor %}
  </nav>
  {% endif %}
</div>
{% endmacro %}

{% macro pager(page) %}
<nav class="pager row spread" aria-label="Pages">
  <span class="secondary small">Page {{ page.number }}</span>
  <div>
    {% if page.number > 1 %}<a class="button plain" rel="prev" href="{{ page.get_url(page=page.number - 1) }}">{{ ui.icon("back") }}Previous</a>{% endif %}
    {% if page.has_next %}<a class="button plain" rel="next" href="{{ page.get_url(page=page.number + 1) }}">Next{{ ui.icon("forward") }}</a>{% endif %}
  </div>
</nav>
{% endmacro %}

{% macro no_matches() %}
{% call ui.empty_state("search", "No matches", "Check the spelling, or try fewer words.") %}
  <a class="button" href="{{ url_for(request.endpoint) }}">Show all</a>
{% endcall %}
{% endmacro %}

{# The caller renders the cells of one item. `empty` is the (icon, title, text) of the empty state. #}
{% macro table(page, search_label, columns, empty, numeric_columns=[], search_controls="") %}
<section class="card list">
  {% if page.items or page.is_narrowed %}{{ toolbar(page, search_label, search_controls) }}{% endif %}
  {% if page.items %}
  <table>
    <thead>
      <tr>
        {% for column in columns %}<th scope="col">{{ column }}</th>{% endfor %}
        {% for column in numeric_columns %}<th scope="col" class="numeric">{{ column }}</th>{% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for item in page.items %}<tr>{{ caller(item) }}</tr>{% endfor %}
    </tbody>
  </table>
  {% if page.number > 1 or page.has_next %}{{ pager(page) }}{% endif %}
  {% elif page.is_narrowed %}
  {{ no_matches() }}
  {% else %}
  {{ ui.empty_state(*empty) }}
  {% endif %}
</section>
{% endmacro %}

{% macro summary(title, subtitle, url=none) %}
<div>
  {% if url %}<a class="row-link" href="{{ url }}">{{ title }}</a>{% else %}<strong>{{ title }}</strong>{% endif %}
  {% if subtitle %}<p class="secondary small">{{ subtitle }}</p>{% endif %}
</div>
{% endmacro %}

{# console.js rewrites the text in the reader's time zone. #}
{% macro timestamp(value) -%}
<time class="secondary compact" datetime="{{ value.isoformat(timespec='seconds') }}">{{ value | date_time }}</time>
{%- endmacro %}
