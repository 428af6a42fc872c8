/* Beside the phone, where it scrolls by itself in a short window. */
body > .panel {
  flex: 0 1 420px;
  max-height: calc(100% - 32px);
  overflow-y: auto;
  scrollbar-color: var(--border) transparent;
}

.panel {
  display: grid;
  gap: clamp(18px, 3.2vh, 32px);
  box-sizing: border-box;
  padding: 8px;
  color: var(--text);
  font: 14px/20px var(--regular);

  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    list-style: none;
  }

  h1 {
    display: flex;
    align-items: center;
    gap: 12px;
    font: 30px/44px var(--bold);
    letter-spacing: -0.8px;
  }

  header p {
    margin-top: 10px;
    color: var(--second-text);
  }

  h2 {
    font: 15px/20px var(--bold);
    white-space: nowrap;
  }

  h3 {
    font: 15px/20px var(--semibold);
  }

  button {
    border: 0;
    border-radius: 10px;
    color: var(--primary);
    background: none;
    font: 14px/20px var(--semibold);
  }

  :is(button, a, label) {
    cursor: pointer;
    transition: opacity 120ms;

    &:hover {
      opacity: 0.85;
    }

    &:active,
    &[aria-disabled='true'] {
      opacity: 0.55;
    }
  }

  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }

  .heading {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 8px;
    margin-bottom: 10px;
  }

  .note {
    color: var(--second-text);
    font-size: 13px;
    line-height: 18px;
  }

  .add-all {
    margin: -12px -8px;
    padding: 12px 8px;
  }

  .documents {
    /* Part of a row shows, which says that the list scrolls. */
    max-height: max(215px, 100vh - 490px);
    overflow-y: auto;
    margin-bottom: 8px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);

    li {
      display: grid;
      grid-template-columns: auto 1fr auto;
      align-items: center;
      gap: 14px;
      padding: 6px 12px;
    }

    li + li {
      border-top: 1px solid var(--border);
    }

    img {
      width: 36px;
      height: 48px;
      border-radius: 4px;
      object-fit: cover;
      box-shadow: 0 0 0 1px var(--border);
    }

    button {
      padding: 12px 18px;
      background: var(--primary-tint);
    }
  }

  [data-outcome='added'] {
    color: var(--success);
  }

  [data-outcome='failed'] {
    color: var(--danger);
  }

  .photos {
    display: grid;
    grid-template-columns: repeat(6, minmax(0, 1fr));
    gap: 8px;

    a {
      display: grid;
      gap: 4px;
      border-radius: 8px;
      color: var(--second-text);
      font-size: 12px;
      line-height: 16px;
      text-align: center;
      text-decoration: none;
      text-transform: capitalize;
    }

    img {
      width: 100%;
      aspect-ratio: 3 / 4;
      border-radius: 8px;
    }
  }

  .cameras {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;

    label {
      display: flex;
      align-items: center;
      gap: 10px;
      min-height: 48px;
      padding: 0 12px;
      border: 1px solid var(--border);
      border-radius: 12px;
      background: var(--card);
      font-family: var(--semibold);
    }

    label:has(:checked) {
      border-color: var(--primary);
      color: var(--primary);
      background: var(--primary-tint);
    }

    input {
      flex: none;
      width: 18px;
      height: 18px;
      border: 2px solid var(--second-text);
      border-radius: 50%;
      appearance: none;
    }

    input:checked {
      border: 5px solid var(--primary);
    }
  }
}
