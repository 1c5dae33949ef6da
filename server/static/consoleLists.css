/* The console's lists, tags and paging. */
.rows {
  padding: 0 20px;
  border-radius: 20px;
  background: var(--surface);
  &:not(:has(li)) {
    display: none;
  }
  .panel & {
    padding: 0;
  }
  & li {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 16px;
    align-items: center;
    padding: 14px 0;
  }
  & li + li {
    border-top: 1px solid var(--hairline);
  }
  & .photo {
    width: 72px;
  }
  & code {
    font-size: 12px;
  }
}
.summary {
  flex: 1 1 200px;
}
.reason {
  width: 180px;
}
.facts,
.time {
  font-size: 14px;
}
.heading .facts {
  font-size: inherit;
}
.initial {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--plum-tint);
  color: var(--plum);
  font-size: 18px;
  font-weight: 700;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  &:not(:has(.tag)) {
    display: none;
  }
}
.tag {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--hairline);
  font-size: 13px;
  font-weight: 700;
}
.under_age,
.no_consent {
  background: var(--deep-rose);
  color: var(--surface);
}
.indecent,
.asks_for_money,
.harassment {
  background: var(--tint);
  color: var(--deep-rose);
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, currentColor 25%, transparent);
}
.panel.empty {
  gap: 4px;
  justify-items: center;
  padding: 72px 24px;
  text-align: center;
  & .mark {
    width: 72px;
    height: 72px;
    margin-bottom: 12px;
    color: var(--rose);
    opacity: 0.5;
  }
}
.paging {
  display: flex;
  gap: 16px;
  align-items: center;
  justify-content: center;
}
@media (width < 520px) {
  .rows li > :last-child {
    margin-left: auto;
  }
  .reason,
  .reason + .summary {
    flex-basis: 100%;
  }
}
