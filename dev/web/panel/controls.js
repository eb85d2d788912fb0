import {Glyph} from '../Glyph';

export function Section({title, children}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

/** A row that is one labelled control, or, with `as="div"`, a label beside several buttons. */
export function Row({as: Element = 'label', icon, label, children}) {
  return (
    <Element className="row">
      <Glyph name={icon} />
      <span className="row-label">{label}</span>
      {children}
    </Element>
  );
}

export function SwitchRow({icon, label, isOn, onChange}) {
  return (
    <Row icon={icon} label={label}>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </Row>
  );
}

/** `options` maps each value to its label. */
export function SelectRow({icon, label, options, value, onChange}) {
  return (
    <Row icon={icon} label={label}>
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value)}
      >
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </Row>
  );
}
