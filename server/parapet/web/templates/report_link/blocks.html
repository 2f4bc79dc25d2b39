{# Renders each kind of block of presentation/content/blocks.py. #}
{% import "macros/ui.html" as ui %}
{% from "report_link/photos.html" import photo_figure %}
{% from "report_link/plan.html" import plan_figure %}

{% set MAX_NARROW_WIDTH = 90 %}
{% set MAX_SHORT_LENGTH = 24 %}

{% macro pin_disc(pin) %}<span class="pin tone-{{ pin.tone }}">{{ pin.number }}</span>{% endmacro %}

{% macro figure_list(figures, class) %}
<dl class="{{ class }}">
  {% for figure in figures %}
  <div class="{{ 'tone-' ~ figure.tone if figure.tone != 'neutral' }}{{ ' long' if figure.value | length > MAX_SHORT_LENGTH }}"><dt>{{ figure.label }}</dt> <dd>{{ figure.value }}</dd></div>
  {% endfor %}
</dl>
{% endmacro %}

{% macro cell_content(cell) %}
{% set kind = cell | kind %}
{% if kind == "Badge" %}{{ ui.badge(cell.text, cell.tone) }}
{%- elif kind == "Pin" %}{{ pin_disc(cell) }}
{%- elif cell.anchor %}<a href="#{{ cell.anchor }}">{{ cell.text }}</a> <small>{{ ui.wrapped_parts(cell.detail) }}</small>
{%- elif cell.photo_id %}<a href="?photo={{ cell.photo_id }}" data-opens-photo="{{ cell.photo_id }}">{{ cell.text }}</a> <small>{{ ui.wrapped_parts(cell.detail) }}</small>
{%- else %}<strong>{{ cell.text }}</strong> <small>{{ ui.wrapped_parts(cell.detail) }}</small>
{%- endif %}
{% endmacro %}

{% macro table_rows(rows, columns) %}
{% for row in rows %}
<tr>
  {% for cell in row %}
  {% set column = columns[loop.index0] %}
  {% set is_narrow = column.width and column.width <= MAX_NARROW_WIDTH %}
  {% set is_long = cell is string and cell | length > MAX_SHORT_LENGTH %}
  <td class="cell-{{ column.style }}{{ ' numeric' if column.is_numeric else ' narrow' if is_narrow else ' long' if is_long }}"{% if cell is string and not loop.first %} data-label="{{ column.heading }}"{% endif %}>{{ cell if cell is string else cell_content(cell) }}</td>
  {% endfor %}
</tr>
{% endfor %}
{% endmacro %}

{% macro data_table(table) %}
{% set has_references = "Reference" in table.rows[0] | default([]) | map("kind") %}
<div class="card">
  <table class="data-table{{ ' stacked labelled' if table.columns | length > 3 else ' stacked' if has_references }}">
    <thead><tr>{% for column in table.columns %}<th scope="col"{% if column.is_numeric %} class="numeric"{% endif %}>{{ column.heading }}</th> {% endfor %}</tr></thead>
    <tbody>{{ table_rows(table.rows, table.columns) }}</tbody>
    {% if table.total_rows %}<tfoot>{{ table_rows(table.total_rows, table.columns) }}</tfoot>{% endif %}
  </table>
</div>
{% endmacro %}

{% macro entry_card(entry, document) %}
<article class="card entry stack"{% if entry.pin.anchor %} id="{{ entry.pin.anchor }}"{% endif %}>
  <header class="row">
    {{ pin_disc(entry.pin) }}
    <div><h3>{{ entry.title }}</h3> <p class="secondary small">{{ ui.wrapped_parts(entry.details) }}</p></div>
    {{ ui.badge(entry.badge.text, entry.badge.tone) }}
  </header>
  {{ render_blocks(entry.blocks, document) }}
</article>
{% endmacro %}

{% macro render_blocks(blocks, document) %}
{% for block in blocks %}
{% set kind = block | kind %}
{% if kind == "Badge" %}
<p>{{ ui.badge(block.text, block.tone) }}</p>
{% elif kind == "Caption" %}
<p class="caption multiline">{{ block.text }}</p>
{% elif kind == "Entry" %}
{{ entry_card(block, document) }}
{% elif kind == "Facts" %}
{{ figure_list(block.figures, "fact-grid card") }}
{% elif kind == "KeyFigures" %}
{{ figure_list(block.figures, "key-figures") }}
{% elif kind == "Paragraph" %}
<div class="paragraph">
  {% if block.label %}<p class="field-label">{{ block.label }}</p>{% endif %}
  <p class="multiline">{{ block.text }}</p>
</div>
{% elif kind == "Photos" %}
<div class="photos">{% for photo in block.photos %}{{ photo_figure(photo, document) }}{% endfor %}</div>
{% elif kind == "Plan" %}
{{ plan_figure(block, document.units) }}
{% elif kind == "Recording" %}
<div class="recording">
  <span class="field-label">Voice note · {{ "%d:%02d" % (block.duration_sec // 60, block.duration_sec % 60) }}</span>
  <audio controls preload="none" aria-label="Voice note" src="{{ url_for('web.files.download_recording', media_id=block.media_id) }}"></audio>
</div>
{% elif kind == "Table" %}
{{ data_table(block) }}
{% endif %}
{% endfor %}
{% endmacro %}

{% macro render_section(section, document, class="") %}
{% if section.is_evidence %}
<details class="report-section">
  <summary><h2>{{ section.title }}</h2></summary>
  <div class="stack">{{ render_blocks(section.blocks, document) }}</div>
</details>
{% else %}
<section class="report-section stack {{ class }}">
  {% if section.title %}<h2>{{ section.title }}</h2>{% endif %}
  {{ render_blocks(section.blocks, document) }}
</section>
{% endif %}
{% endmacro %}
