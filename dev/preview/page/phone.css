@import './base.css';

* {
  scrollbar-width: none;
}
input,
textarea,
[tabindex='-1'] {
  outline: none;
}
#app {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* A page cannot set env(safe-area-inset-*), so pad the element that SafeAreaProvider measures. */
body > [style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

#toast:not(:empty) {
  position: fixed;
  inset: 8px 12px auto;
  width: fit-content;
  margin: auto;
  z-index: 10000;
  padding: 6px 14px;
  border-radius: 18px;
  background: var(--text);
  color: var(--surface);
  font: 13px/18px Geist-Medium;
  pointer-events: none;
}

.media-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
img.media-view {
  object-fit: cover;
}
.scanner {
  display: grid;
  place-items: center;
  background: radial-gradient(#454d60, #12151d);
  img {
    width: 190px;
    border-radius: 8px;
    background: white;
  }
}

.library {
  display: grid;
  gap: 12px;
  margin-top: auto;
  padding: 8px 20px calc(var(--bottom-inset) + 16px);
  border-radius: 22px 22px 0 0;
  background: var(--surface);
  box-shadow: 0 0 0 100vmax #0007;
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  h2 {
    margin: 0;
    font: 18px Geist-SemiBold;
  }
  button,
  label {
    min-height: 48px;
    padding: 0;
    border: 0;
    background: none;
    color: var(--primary);
    font: 16px Geist-Medium;
    cursor: pointer;
  }
  .samples {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 6px;
  }
  img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 12px;
    object-fit: cover;
  }
  label {
    display: grid;
    place-items: center;
    border-radius: 15px;
    background: var(--surface-muted);
  }
  label:has(:focus-visible) {
    outline: auto;
  }
  input {
    position: absolute;
    width: 1px;
    opacity: 0;
  }
}
