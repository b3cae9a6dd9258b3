/*
 * Our own stand-in for the calls we make to ERiC 44. It holds none of ERiC's rules.
 * Its plugin folder is the test's remote control: it answers with what the files there say
 * (version, code, result, server, fate) and appends each call it gets to `calls`.
 */
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

enum { SIZE = 8192, SEND = 4, HANDLE = 7, WRONG_PIN = 610201106 };

typedef struct {
	uint32_t version;
	uint32_t handle;
	const char *pin;
} Crypto;

static char folder[SIZE];
static char certificate[SIZE];

static FILE *open_file(const char *name, const char *mode) {
	char path[2 * SIZE];
	snprintf(path, sizeof path, "%s/%s", folder, name);
	return fopen(path, mode);
}

static char *read_into(char *buffer, const char *name) {
	FILE *file = open_file(name, "r");
	buffer[file ? fread(buffer, 1, SIZE - 1, file) : 0] = 0;
	if (file) fclose(file);
	return buffer;
}

int EricInitialisiere(const char *plugins, const char *logs) {
	snprintf(folder, SIZE, "%s", plugins);
	return access(logs, W_OK);
}

void *EricRueckgabepufferErzeugen(void) { return calloc(SIZE, 1); }

const char *EricRueckgabepufferInhalt(void *buffer) { return buffer; }

int EricVersion(char *buffer) {
	read_into(buffer, "version");
	return 0;
}

int EricHoleFehlerText(int code, char *buffer) {
	snprintf(buffer, SIZE, "Erklärung zu %d", code);
	return 0;
}

int EricZertifikatOeffnenAusBytes(uint32_t *handle, const char *bytes, uint32_t size, const char *pin) {
	snprintf(certificate, SIZE, "%.*s", (int)size, bytes);
	*handle = HANDLE;
	return strcmp(pin, "geheim-ä1") == 0 ? 0 : WRONG_PIN;
}

int EricBearbeiteVorgang(const char *xml, const char *form, uint32_t flags, const void *print,
		const Crypto *crypto, char *result, char *server) {
	char setting[SIZE];
	FILE *file = open_file("xml", "w");
	fputs(xml, file);
	fclose(file);

	file = open_file("calls", "a");
	fprintf(file, "%s flags=%u%s", form, flags, print ? " print" : "");
	if (crypto) fprintf(file, " crypto=%u,%u,%s,%s", crypto->version, crypto->handle, crypto->pin, certificate);
	fputs("\n", file);
	fclose(file);

	if (strcmp(read_into(setting, "fate"), "crash") == 0) abort();
	while (strcmp(read_into(setting, "fate"), "hang") == 0) usleep(10000);
	read_into(result, "result");
	if (flags & SEND) read_into(server, "server");
	return atoi(read_into(setting, "code"));
}
