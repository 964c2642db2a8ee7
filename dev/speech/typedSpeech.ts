import type { FakeSpeechModule } from './fakeSpeechModule';

const STYLE = `position: fixed; z-index: 1; inset: auto 16px 16px; box-sizing: border-box;
  width: min(420px, 100% - 32px); margin: auto; padding: 14px; border: 2px dashed #FF6900;
  border-radius: 12px; outline: none; background: #FFF; color: #000; font: 14px system-ui`;

/** While the stand-in listens, shows a box in which to type what one would say. */
export function offerTypedSpeech(speech: FakeSpeechModule): void {
  const box = document.createElement('input');
  box.placeholder = box.ariaLabel = 'Stand-in speech: type, then press Enter';
  box.style.cssText = STYLE;
  box.oninput = () => speech.hear(box.value);
  box.onkeydown = ({ key, isComposing }) => {
    if (key === 'Enter' && !isComposing) speech.stop();
  };
  speech.addListener('start', () => {
    box.value = '';
    document.body.append(box);
    box.focus();
  });
  speech.addListener('end', () => box.remove());
}
