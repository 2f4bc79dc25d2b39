{# The shapes of presentation/plan/shapes.py as SVG. #}

{% macro paint(stroke, fill) -%}
stroke="{{ 'var(--%s)' % stroke if stroke else 'none' }}" fill="{{ 'var(--%s)' % fill if fill else 'none' }}"
{%- endmacro %}

{% macro shape_element(shape) %}
{% set kind = shape | kind %}
{% if kind == "Background" %}
<image href="{{ url_for('web.files.download_image', media_id=shape.photo_id, size='preview') }}" width="1" height="1" preserveAspectRatio="none" transform="matrix({% for vector in [shape.across, shape.down, shape.top_left] %}{{ vector.real }} {{ vector.imag }} {% endfor %})"/>
{% elif kind == "Path" %}
<path d="M{% for point in shape.points %}{{ '%.1f,%.1f ' % (point.real, point.imag) }}{% endfor %}{{ 'z' if shape.fill }}" {{ paint(shape.stroke, shape.fill) }} stroke-width="{{ shape.stroke_width }}" fill-opacity="{{ shape.fill_opacity }}"/>
{% elif kind == "Circle" %}
<circle cx="{{ shape.center.real | round(1) }}" cy="{{ shape.center.imag | round(1) }}" r="{{ shape.radius | round(1) }}" {{ paint(shape.stroke, shape.fill) }} stroke-width="{{ shape.stroke_width }}" fill-opacity="{{ shape.fill_opacity }}" stroke-opacity="{{ shape.stroke_opacity }}"/>
{% elif kind == "Label" %}
<text x="{{ shape.center.real | round(1) }}" y="{{ shape.center.imag | round(1) }}" font-size="{{ shape.size }}" {{ paint(shape.halo, shape.color) }} stroke-width="{{ shape.halo_width }}">{{ shape.text }}</text>
{% elif kind == "PlacedPin" %}
<a {% if shape.pin.anchor %}href="#{{ shape.pin.anchor }}" {% endif %}aria-label="Pin {{ shape.pin.number }}" transform="translate({{ shape.center.real | round(1) }} {{ shape.center.imag | round(1) }})">
  <circle r="{{ shape.radius }}" {{ paint("surface", shape.pin.tone) }} stroke-width="1.2"/>
  <text font-size="{{ shape.radius * (1 if shape.pin.number < 100 else 0.8) }}" {{ paint(none, "surface") }}>{{ shape.pin.number }}</text>
</a>
{% endif %}
{% endmacro %}

{% macro plan_figure(plan, units) %}
{% set drawing = draw_plan(plan, units) %}
<figure class="card plan">
  <div class="scroller" tabindex="0" role="group" aria-label="Roof plan, north up">
    <svg viewBox="0 0 {{ drawing.width }} {{ drawing.height }}" width="{{ drawing.width }}">
      {% for shape in drawing.shapes %}{{ shape_element(shape) }}{% endfor %}
    </svg>
  </div>
  {% if plan.legend or plan.notes %}
  <figcaption class="caption">
    {% for badge in plan.legend %}<span class="legend-item tone-{{ badge.tone }}">{{ badge.text }}</span> {% endfor %}
    <p>{{ plan.notes }}</p>
  </figcaption>
  {% endif %}
</figure>
{% endmacro %}
