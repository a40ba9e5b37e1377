{% extends "base.html" %}

{% block title %}{{ document.title }}{% endblock %}

{% block content %}
<article class="document">
  <h1>{{ document.title }}</h1>
  {% for section in document.sections %}
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.paragraphs %}<p>{{ paragraph }}</p>{% endfor %}
  {% endfor %}
</article>
{% endblock %}
