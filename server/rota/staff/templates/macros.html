{% macro render_csrf_input() %}
<input type="hidden" name="csrf_token" value="{{ get_or_create_csrf_token(request) }}">
{% endmacro %}

{% macro render_value(name, text) -%}
{% if name == "status" %}<span class="status-chip" data-status="{{ text }}">{{ text }}</span>{% else %}{{ text }}{% endif %}
{%- endmacro %}

{% macro render_properties(row) %}
<dl class="panel properties">
  {% for name in model_view.get_details_columns() %}
  {% set value, text = model_view.get_detail_value(row, name) %}
  {% if text %}
  <div>
    <dt>{{ model_view.column_labels[name] }}</dt>
    <dd>{{ render_value(name, text) }}</dd>
  </div>
  {% endif %}
  {% endfor %}
</dl>
{% endmacro %}

{% macro render_fields(form) %}
{{ render_csrf_input() }}
{% for field in form %}
{% set attributes = {"aria-describedby": field.id ~ "-help", "aria-invalid": "true" if field.errors else "false"} %}
<div>
  {% if field.type == "BooleanField" %}
  <label class="checkbox">{{ field(**attributes) }} {{ field.label.text }}</label>
  {% else %}
  {{ field.label(class="form-label") }}
  {{ field(class="form-select" if field.type == "SelectField" else "form-control", **attributes) }}
  {% endif %}
  <div id="{{ field.id }}-help">
    {% if field.errors %}<p class="field-error" role="alert">{{ field.errors[0] }}</p>{% endif %}
    {% if field.description %}<p class="field-hint">{{ field.description }}</p>{% endif %}
  </div>
</div>
{% endfor %}
{% endmacro %}

{% macro render_model_form(submit_label="Save") %}
<form class="panel stack" method="post" enctype="multipart/form-data">
  {% if error %}<p class="notice notice-danger" role="alert">{{ error }}</p>{% endif %}
  {{ render_fields(form) }}
  <div class="button-row">
    <button class="btn btn-primary" name="save" value="Save">{{ submit_label }}</button>
    <a class="btn" href="{{ url_for('admin:list', identity=model_view.identity).replace(query=request.url.query) }}">Cancel</a>
  </div>
</form>
{% endmacro %}

{# `method_name` is a method of the current view that has the @expose decorator. #}
{% macro build_action_url(method_name) -%}
{{ url_for("admin:view-" ~ model_view.identity ~ "-" ~ method_name, pk=request.path_params.pk) }}
{%- endmacro %}

{% macro render_action(method_name, label, class="") %}
<form method="post" action="{{ build_action_url(method_name) }}">
  {{ render_csrf_input() }}
  <button class="btn {{ class }}">{{ label }}</button>
</form>
{% endmacro %}

{% macro render_confirmed_action(method_name, label, question, confirmation_label) %}
<div>
  <button class="btn btn-danger" popovertarget="{{ method_name }}">{{ label }}</button>
  <div class="panel confirmation" id="{{ method_name }}" popover role="alertdialog" aria-label="{{ label }}">
    <h2>{{ question }}</h2>
    <p class="muted">This cannot be undone.</p>
    <div class="button-row">
      {{ render_action(method_name, confirmation_label, "btn-danger") }}
      <button class="btn" popovertarget="{{ method_name }}" autofocus>Cancel</button>
    </div>
  </div>
</div>
{% endmacro %}
