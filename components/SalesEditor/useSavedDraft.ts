import { useState } from 'react';

import type { Finding } from '@/domain/findings';
import { ApiError, NetworkError } from '@/utils/api/errors';
import { notifyError } from '@/utils/notices';

import { useEditor } from './EditorContext';

/** Runs what needs the server to have the draft as shown, and shows any refusal at its field. */
export function useSavedDraft() {
	const { autosave, problems, reading } = useEditor();
	const [isBusy, setIsBusy] = useState(false);

	async function saveFirst(findings: Finding[]) {
		if (findings.length > 0) {
			problems.show(findings);
			return false;
		}
		problems.mark([]);
		if (await autosave.saveNow()) return true;
		if (autosave.state.get() === 'queued') throw new NetworkError();
		if (problems.list.get().length > 0) problems.show(problems.list.get());
		return false;
	}

	function handleRefusal(error: ApiError) {
		if (!autosave.noteConflict(error)) problems.show(error.findings);
	}

	async function run(action: () => unknown, findings = reading.get().findings) {
		setIsBusy(true);
		try {
			if (await saveFirst(findings)) await action();
		} catch (error) {
			if (error instanceof ApiError) handleRefusal(error);
			else notifyError(error);
		}
		setIsBusy(false);
	}

	return { run, isBusy, handleRefusal };
}
