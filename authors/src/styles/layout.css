html {
  scroll-padding-bottom: 6rem;
}
body {
  position: relative;
  max-width: 74rem;
}
header {
  padding-top: 1.5rem;
}
h1 {
  margin: 0;
  font-size: 1.25rem;
}
main {
  padding-bottom: 0;
}
#site {
  padding-bottom: 1rem;
}
:is(h2, h3, h4, h5, p) {
  margin: 0;
}
:is(h3, h4, h5) {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.3;
}
h2,
.title {
  font-size: 1.5rem;
  line-height: 1.25;
}
section h3 {
  font-size: 1.25rem;
}
#site section,
#site section p {
  margin: 0;
}
.lucide {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
}
.stack > h2:not(:first-child) {
  margin-top: 1rem;
}
.tight {
  gap: 0.5rem;
}
.loose {
  gap: 1.5rem;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.apart {
  justify-content: space-between;
}
.unbroken {
  flex-wrap: nowrap;
}
.unbroken > button {
  flex: none;
}
.end {
  justify-content: end;
}
.narrow {
  max-width: 36rem;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 1rem;
}
.pair.always {
  grid-template-columns: 1fr 1fr;
}

.hint {
  color: var(--faded);
  font-size: 0.875rem;
  font-weight: 400;
}
.figure,
.caption {
  font:
    0.875rem 'IBM Plex Mono',
    monospace;
}
.caption {
  color: var(--faded);
}
.prose {
  white-space: pre-line;
}
.problem {
  flex-basis: 100%;
  color: var(--berry);
  font-size: 0.875rem;
  outline: none;
}
:is(.stack, .field) > .problem {
  flex-basis: auto;
}

nav {
  gap: 0 0.75rem;
  margin: -0.5rem -0.125rem;
}
nav a {
  min-width: 2.75rem;
  padding: 0.75rem 0.125rem;
  text-align: center;
  background: none;
  color: var(--faded);
  font-weight: 600;
}
nav a:is(:hover, [aria-current]) {
  color: var(--fern);
  text-decoration: underline 2px;
  text-underline-offset: 0.5rem;
}

.card {
  padding: 1rem;
  background: var(--paper);
  border: 1px solid var(--line);
  border-radius: 12px;
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 1rem;
  margin: 0;
  padding: 0;
  list-style: none;
}
a.card {
  height: 100%;
  padding: 0.75rem;
  color: inherit;
  text-decoration: none;
}
a.card:hover {
  border-color: var(--fern);
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.125rem 0.5rem;
  border-radius: 8px;
  background: var(--well);
  font-size: 0.875rem;
  font-weight: 600;
}
:is(.badge, .fact, .chip, .tip) .lucide {
  width: 1rem;
  height: 1rem;
}
.banner {
  padding: 0.75rem 1rem;
  border-radius: 10px;
  background: var(--well);
  color: var(--amber);
}
.banner.good,
.banner .prose {
  color: var(--ink);
}
.empty {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding: 3rem 1rem;
  text-align: center;
}
.empty > .lucide {
  width: 4rem;
  height: 4rem;
  padding: 1.125rem;
  border-radius: 50%;
  background: var(--well);
  color: var(--fern);
  overflow: visible;
}
.skeleton {
  max-width: 23rem;
  height: 16rem;
  border-radius: 12px;
  background: var(--well);
}

.bar {
  position: sticky;
  z-index: 5;
  bottom: 0;
  min-height: 4rem;
  margin: 0 -1rem -1rem;
  padding: 0.5rem 1rem;
  background: var(--page);
  border-top: 1px solid var(--line);
}
.bar .banner {
  flex-basis: 100%;
  gap: 0 0.5rem;
  padding-block: 0.25rem;
  font-size: 0.875rem;
}
.bar .banner button {
  padding-inline: 0 0.5rem;
}
.save-status {
  flex: 1;
}
.save-status.waiting {
  color: var(--amber);
  font-size: 0.875rem;
}

dialog {
  width: 24rem;
  padding: 1.5rem;
  background: var(--paper);
  color: inherit;
  border: 1px solid var(--line);
  border-radius: 20px;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
dialog h2 {
  margin-bottom: 0.5rem;
  font-size: 1.25rem;
}
dialog form {
  margin-top: 1rem;
}

@media (max-width: 36rem) {
  .row > .segments {
    flex-basis: 100%;
    margin-top: 0.25rem;
  }
}
@media (min-width: 60rem) {
  header {
    padding-bottom: 2rem;
  }
  h2 {
    font-size: 1.875rem;
  }
  nav {
    position: absolute;
    top: 1.75rem;
    right: 1rem;
    gap: 1.25rem;
  }
  .contours {
    right: 45%;
  }
}
