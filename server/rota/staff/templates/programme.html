{% extends "record.html" %}
{% import "macros.html" as macros with context %}
{% block record %}{{ macros.render_properties(obj) }}{% endblock %}
{% block actions %}{{ macros.render_model_form() }}{% endblock %}
