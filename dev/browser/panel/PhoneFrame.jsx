// The outer size of a frame and the width of the panel, each with its margins from page.css.
const FRAME_WIDTH = 446;
const FRAME_HEIGHT = 900;
const PANEL_WIDTH = 444;

/** Returns the scale at which `phoneCount` frames fit beside the panel. */
export function getFrameScale({ width, height }, phoneCount) {
  return Math.min(1, height / FRAME_HEIGHT, (width - PANEL_WIDTH) / (FRAME_WIDTH * phoneCount));
}

export function PhoneFrame({ phoneName, hasInsets, isRunning }) {
  return (
    <div className="phone">
      <div className="phone-screen">
        {isRunning && (
          <iframe
            name={`phone-${phoneName}`}
            title={`Phone ${phoneName}`}
            src={`phone.html?phone=${phoneName}&insets=${Number(hasInsets)}`}
          />
        )}
      </div>
    </div>
  );
}
