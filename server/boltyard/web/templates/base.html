{#- Blocks: title, head, content. The Content-Security-Policy allows no script and no inline style. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#08090C" />
    <title>{% block title %}{% endblock %} · Boltyard</title>
    <link rel="icon" href="{{ url_for('web.static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('web.static', filename='base.css') }}" />
    <meta property="og:site_name" content="Boltyard" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <span class="brand">
        <img src="{{ url_for('web.static', filename='logo.svg') }}" alt="" width="28" height="28" />
        Boltyard
      </span>
      <a class="button secondary" href="{{ app_url }}">Open app</a>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer class="site-footer">
      <p>Car parts and whole cars, nearby and worldwide.</p>
      <nav aria-label="About Boltyard">
        <a href="{{ url_for('web.get_legal_page', document_name='terms') }}">Terms</a>
        <a href="{{ url_for('web.get_legal_page', document_name='privacy') }}">Privacy</a>
        <a href="{{ url_for('deletion_page.get_deletion_page') }}">Delete account</a>
        <a href="mailto:{{ contact_email }}">Contact</a>
      </nav>
    </footer>
  </body>
</html>
