import { BOARDS } from '@/content/boards';
import type { PictureName } from '@/content/pictures';
import { PROJECTS, type Build } from '@/content/projects';
import type { TextKey } from '@/i18n/keys';
import type { Message, TextParams } from '../text/message';
import { librariesOf } from './joinSketch';

interface Step {
  picture: PictureName;
  sentences: Message[];
}

const say = (key: TextKey, params?: TextParams): Message => ({ key, params });

function step(picture: PictureName, ...sentences: (Message | false | '' | undefined)[]): Step {
  return { picture, sentences: sentences.flatMap((sentence) => sentence || []) };
}

export function stepsOf(build: Build): Step[] {
  const { project, board } = build;
  const { supply, commands } = PROJECTS[project];
  const { bleName, chip } = BOARDS[board];
  const hasHm10 = board === 'uno';
  return [
    step(project, say(`learn.projects.${project}.build`)),
    step(
      'wire',
      say('learn.steps.wire'),
      supply && say('learn.steps.supply'),
      hasHm10 && say('learn.steps.divider'),
    ),
    step(
      'install',
      say('learn.steps.install', { core: chip.core, model: chip.model }),
      chip.boardsUrl && say('learn.steps.coreVersion'),
      chip.boardsUrl && say('learn.steps.boardsUrl', { url: chip.boardsUrl }),
      ...librariesOf(build).map((library) => say('learn.steps.library', { ...library })),
    ),
    step(
      'upload',
      !bleName && say('learn.steps.fillIn'),
      say('learn.steps.upload'),
      hasHm10 && say('learn.steps.unplug'),
    ),
    step(
      'connect',
      bleName ? say('learn.steps.connectBle', { name: bleName }) : say('learn.steps.connectWifi'),
    ),
    step('use', say(`learn.projects.${project}.use`, commands && { commands: commands.join(', ') })),
  ];
}
