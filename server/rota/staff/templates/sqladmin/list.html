{% extends "sqladmin/layout.html" %}
{% import "macros.html" as macros with context %}
{% block content %}
{% set identity = model_view.identity %}
{% set tabs = model_view.build_tabs() %}
{% set selected_tab = model_view.get_selected_tab(request) %}
{% set search = request.query_params.get("search", "") %}
{% set row_route = "admin:details" if model_view.can_view_details else "admin:edit" if model_view.can_edit %}
<header class="toolbar">
  <div>
    <h1>{{ model_view.name_plural }}</h1>
    <p class="muted">{{ model_view.description }}</p>
  </div>
  <div class="button-row">
    {% if pagination.rows %}
    <form method="post" action="{{ url_for('admin:view-' ~ identity ~ '-export_csv').replace(query=request.url.query) }}">
      {{ macros.render_csrf_input() }}
      <button class="btn">Export CSV</button>
    </form>
    {% endif %}
    {% if model_view.can_create %}
    <a class="btn btn-primary" href="{{ url_for('admin:create', identity=identity) }}">Add {{ model_view.name | lower }}</a>
    {% endif %}
  </div>
</header>

<div class="toolbar">
  {% if tabs | length > 1 %}
  <nav class="button-row" aria-label="Filters">
    {% for tab in tabs %}
    <a class="btn" href="{{ request.url.replace_query_params(tab=tab, search=search) }}" {% if tab == selected_tab %}aria-current="page"{% endif %}>{{ tab }}</a>
    {% endfor %}
  </nav>
  {% endif %}
  <form role="search">
    <input type="hidden" name="tab" value="{{ selected_tab }}">
    <input class="form-control" type="search" name="search" value="{{ search }}" placeholder="Search" aria-label="Search">
  </form>
</div>

{% if pagination.rows %}
<div class="panel table-panel">
  <table>
    <thead>
      <tr>{% for name in model_view.get_list_columns() %}<th>{{ model_view.column_labels[name] }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {% for row in pagination.rows %}
      <tr>
        {% for name in model_view.get_list_columns() %}
        {% set value, text = model_view.get_list_value(row, name) %}
        <td data-column="{{ name }}" {% if text and not loop.first %}data-label="{{ model_view.column_labels[name] }}"{% endif %}>
          {% if loop.first and row_route %}
          <a href="{{ url_for(row_route, identity=identity, pk=get_object_identifier(row)).replace(query=request.url.query) }}">{{ text or "No name" }}</a>
          {% else %}
          {{ macros.render_value(name, text) }}
          {% endif %}
        </td>
        {% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
<nav class="toolbar" aria-label="Pages">
  {% set offset = (pagination.page - 1) * pagination.page_size %}
  <p class="muted">{{ offset + 1 }} to {{ offset + pagination.rows | length }} of {{ pagination.count }}</p>
  <div class="button-row">
    {% if pagination.has_previous %}<a class="btn" href="{{ pagination.previous_page.url }}">Previous</a>{% endif %}
    {% if pagination.has_next %}<a class="btn" href="{{ pagination.next_page.url }}">Next</a>{% endif %}
  </div>
</nav>
{% else %}
<div class="panel empty-state">
  <i class="icon-badge {{ model_view.icon }}" aria-hidden="true"></i>
  {% if search %}
  <h2>Nothing matches “{{ search }}”</h2>
  <a href="{{ request.url.remove_query_params('search') }}">Clear the search</a>
  {% else %}
  <h2>This list is empty</h2>
  <p class="muted">{{ model_view.empty_message }}</p>
  {% endif %}
</div>
{% endif %}
{% endblock %}
