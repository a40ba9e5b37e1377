{#- A page with one message. Blocks: title, picture, message, action. -#}
{% extends "base.html" %}

{% block head %}<meta name="robots" content="noindex" />{% endblock %}

{% block content %}
<section class="notice">
  {% block picture %}{% endblock %}
  <h1>{{ self.title() }}</h1>
  <p>{% block message %}{% endblock %}</p>
  <a class="button" href="{{ app_url }}">{% block action %}See what’s for sale{% endblock %}</a>
  {% include "download_links.html" %}
</section>
{% endblock %}
