/* The console's pages for one verification or one report. */
.columns,
.stack {
  display: grid;
  gap: 20px;
  align-items: start;
}
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  & h2 {
    font-size: 20px;
  }
  & h3,
  & dt {
    font-size: 12px;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  & dd + dt {
    margin-top: 16px;
  }
}
.quotation {
  color: var(--text);
  white-space: pre-wrap;
}
.photo {
  display: block;
  /* Never cropped, because a moderator must see all that a member can. */
  & img {
    display: block;
    width: 100%;
    aspect-ratio: 3 / 4;
    border-radius: 12px;
    background: var(--page);
    object-fit: contain;
  }
}
.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  &.featured > :first-child {
    grid-column: 1 / -1;
  }
}
.selector {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  font-size: 14px;
  cursor: pointer;
  & input {
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--deep-rose);
  }
}
.photos > :has(:checked) img {
  outline: 3px solid var(--rose);
  outline-offset: -3px;
}
.pose {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--plum-tint);
  font-size: 14px;
  & strong {
    display: block;
    color: var(--plum);
    font-size: 18px;
  }
}
.action {
  display: grid;
  gap: 8px;
}
.action + .action {
  padding-top: 16px;
  border-top: 1px solid var(--hairline);
}
.thread {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 0;
  & li {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 4px;
    justify-self: end;
    max-width: min(96%, 520px);
    padding: 10px 14px;
    border-radius: 16px 16px 4px;
    background: var(--page);
  }
  & li.reported {
    justify-self: start;
    border-radius: 16px 16px 16px 4px;
    background: var(--tint);
  }
  & small {
    font-size: 12px;
  }
  & .photo {
    max-width: 240px;
  }
  & audio {
    max-width: 100%;
  }
}
@media (width >= 860px) {
  .comparison {
    grid-template-columns: 1fr 1fr 300px;
  }
  .case {
    grid-template-columns: 1fr 400px;
  }
}
