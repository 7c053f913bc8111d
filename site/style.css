:root {
  color-scheme: light dark;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1.5rem 1rem 3rem;
  font:
    1.0625rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: break-word;
  color: light-dark(#111412, #f7f8f6);
  background: light-dark(#f7f8f6, #0c0e0d);
}

h1,
a {
  color: light-dark(#984f2f, #e4a17f);
}

h1,
h2 {
  line-height: 1.2;
}

li {
  margin-block: 0.4rem;
}
