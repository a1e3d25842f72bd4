html,
body {
  height: 100%;
  margin: 0;
}
html {
  background: #06080c;
  font-family: Inter, sans-serif;
}
* {
  scrollbar-width: none;
}
/* As Label asks of iOS. */
:lang(ko) {
  word-break: keep-all;
}
#phone {
  display: flex;
  height: 100%;
  overflow: hidden;
}
/*
 * A covered screen keeps its layout, as on a phone. Taken out of it, a list
 * measures each row as flat and draws them all to fill its window.
 */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
}
#panel {
  display: none;
}

/* The body is the phone's frame, so that modal sheets stay inside it. */
@media (min-width: 780px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin-right: 360px;
    transform: translateZ(0);
    border-radius: 6px;
    box-shadow: 0 0 0 8px #21252e;
  }
  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    width: 320px;
    overflow-y: auto;
    color: #f0f2f5;
    color-scheme: dark;
    font-size: 13px;
    overflow-wrap: anywhere;
  }
}

#panel h2 {
  margin: 22px 0 8px;
  color: #9ca3af;
  font-size: 11px;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}
#panel h2:first-child {
  margin-top: 0;
}
#panel label,
#panel p {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 6px 0;
}
#panel select,
#panel input {
  box-sizing: border-box;
  width: 180px;
  padding: 7px 10px;
  border: 1px solid #ffffff1f;
  border-radius: 8px;
  background: #13161e;
  font: inherit;
}
#panel code {
  color: #7ba1f2;
  font: inherit;
  font-weight: 700;
  user-select: all;
}
#panel img {
  width: 96px;
  margin: 0 8px 8px 0;
  border-radius: 8px;
}
