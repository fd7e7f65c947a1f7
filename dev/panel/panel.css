/* A narrow window shows only the app. A wide one shows a phone with the panel beside it. */
#panel {
  display: none;
}

@media (min-width: 700px) {
  :root {
    --phone-width: 390px;
    --phone-height: min(844px, 100vh - 24px);
    --phone-corner: 28px;
    --page: #cbd3db;
    --card: #fff;
    --text: #0f172a;
    --link: #0b5a54;
  }

  @media (prefers-color-scheme: dark) {
    :root {
      --page: #1b2a2e;
      --card: #0e1c20;
      --text: #e8f2f2;
      --link: #2dd4cf;
    }
  }

  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: var(--page);
  }

  #root {
    position: relative;
    width: var(--phone-width);
    height: var(--phone-height);
    overflow: hidden;
    border-radius: var(--phone-corner);
    box-shadow: 0 12px 40px rgb(0 0 0 / 20%);
  }

  #panel {
    position: relative;
    display: flex;
    flex-direction: column;
    gap: 10px;
    width: 220px;
    height: var(--phone-height);
    margin-left: 28px;
    color: var(--text);
    font: 13px/1.35 'DMSans-Regular';
  }

  #panel h2 {
    margin: 20px 0 0;
    font: 11px 'DMSans-Bold';
    letter-spacing: 0.4px;
    text-transform: uppercase;
  }
  #panel p {
    margin: 0;
  }
  #panel strong {
    display: block;
    font-family: 'DMSans-Bold';
    font-weight: normal;
  }
  #panel label,
  #panel nav {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  #panel nav {
    margin-top: 20px;
  }
  #panel input {
    accent-color: #039692;
    outline: revert;
  }
  #panel select {
    padding: 4px;
    border: 0;
    border-radius: 8px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
  #panel a,
  #panel button {
    color: var(--link);
  }
  #panel button {
    padding: 6px;
    border: 0;
    background: none;
    font: inherit;
    cursor: pointer;
  }
  #panel .notification {
    padding: 6px;
    border-radius: 14px;
    background: var(--card);
  }
  #panel .notification-text {
    width: 100%;
    color: inherit;
    text-align: left;
  }

  #panel .background-cover {
    position: absolute;
    right: calc(100% + 28px);
    width: var(--phone-width);
    height: 100%;
    border-radius: var(--phone-corner);
    background: #071316;
    color: #e8f2f2;
  }
}
