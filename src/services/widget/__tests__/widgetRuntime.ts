import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

/** A SwiftUI view, as the widget runtime passes it to Swift. */
export interface ViewNode {
  type: string;
  props: {
    text?: string;
    assetName?: string;
    systemName?: string;
    modifiers?: { $type: string }[];
    children?: ViewNode | (ViewNode | null)[];
  };
}

/** Returns all views in depth-first order, starting with the root. */
export type RenderLayout = (props: object, environment: object) => ViewNode[];

/** Runs the script that the Xcode build uses to bundle the extension's JavaScript runtime. */
function buildRuntimeBundle(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const scriptPath = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
  try {
    execFileSync(process.execPath, [scriptPath, process.cwd(), '--bundle-output', bundlePath], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function flattenViews(view: ViewNode | null | undefined): ViewNode[] {
  return view ? [view, ...[view.props.children].flat().flatMap(flattenViews)] : [];
}

/** Evaluates `layoutSource` in an isolated context, as the widget extension does. */
export function loadLayout(layoutSource: string): RenderLayout {
  const context = createContext();
  runInContext(buildRuntimeBundle(), context);
  context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
  return (props, environment) => flattenViews(context.__expoWidgetRender(props, environment));
}
