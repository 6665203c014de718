package spreadsheet_test

import (
	"errors"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"pentad/server/internal/spreadsheet"
)

func TestReadAcceptsLayouts(t *testing.T) {
	t.Parallel()

	layouts := map[string]string{
		"commas":                   "code,title\nA,ECG\nB,EEG\n",
		"semicolons":               "code;title\nA;ECG\nB;EEG\n",
		"tabs":                     "code\ttitle\nA\tECG\nB\tEEG\n",
		"sep line":                 "sep=^\ncode^title\nA^ECG\nB^EEG\n",
		"CRLF":                     "code,title\r\nA,ECG\r\nB,EEG\r\n",
		"CR":                       "code,title\rA,ECG\rB,EEG\r",
		"no final line end":        "code,title\nA,ECG\nB,EEG",
		"byte order mark":          "\uFEFF\"code\",title\nA,ECG\nB,EEG\n",
		"spaces around quotes":     "code, title\n\"A\" , \"ECG\"\nB, EEG\n",
		"title rows":               "List, by code, title, date\nCode;all\n\ncode;title\nA;ECG\nB;EEG\n",
		"empty rows and columns":   ",,,,\n,code,,title,\n,A,,ECG,\n  \n,,,,\n,B,,EEG,\n",
		"repeated header":          "code,title\nA,ECG\n\uFEFFCode,Title\nB,EEG\n",
		"column numbers":           "№,code,title\n1,2,3\n1,A,ECG\n2,B,EEG\n",
		"totals row":               "code,title,points\nA,ECG,1\nB,EEG,2\nИтого:,,3\n",
		"numbered empty rows":      "№,code,title\n1,A,ECG\n2,B,EEG\n3,,\n",
		"Russian headers":          "КОД *;Наименование (полное)\nA;ECG\nB;EEG\n",
		"fallback header":          "code,name\nA,ECG\nB,EEG\n",
		"synonym before fallback":  "name,code,title\nx,A,ECG\ny,B,EEG\n",
		"Markdown table":           "| code | title |\n| --- | --- |\n| A | ECG |\n| B | EEG |\n",
		"trailing separators":      "code,title\nA,ECG,\nB,EEG,,\n",
		"text wrapped in formulas": "code,title\n=\"A\",ECG\n\"=\"\"B\"\"\",EEG\n",
	}

	for name, content := range layouts {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			table := readTable(t, content, spreadsheet.Options{})

			assert.Equal(t, []string{"A|ECG", "B|EEG"}, listCells(table, "code", "title"))
			assert.Empty(t, table.Errors())
		})
	}
}

func TestReadKeepsTypedQuotes(t *testing.T) {
	t.Parallel()

	for _, title := range []string{`Программа "Кардиология"`, `"Кардиология" цикл`, `"ЭКГ, ЭхоКГ" и "МРТ"`, `5" needle`} {
		table := readTable(t, "code,title,points\nA,"+title+",1\nB,EEG,2\n", spreadsheet.Options{})

		assert.Equal(t, []string{title + "|1", "EEG|2"}, listCells(table, "title", "points"))
	}
}

func TestReadNamesRowOfUnclosedQuote(t *testing.T) {
	t.Parallel()

	for _, laterRows := range []string{"C,MRI\n", "C,\"MRI, CT\"\n"} {
		actual := readFileError(t, "code,title\nA,ECG\nB,\"EEG\n"+laterRows, spreadsheet.Options{})

		assert.Equal(t, spreadsheet.CodeUnclosedQuote, actual.Code)
		assert.Equal(t, 3, actual.Row)
	}
}

func TestReadNumbersRowsAsSpreadsheetProgramsDo(t *testing.T) {
	t.Parallel()

	table := readTable(t, "sep=,\ncode,title\nA,\"two\nlines\"\n\nB,EEG\n", spreadsheet.Options{})

	assert.Equal(t, 2, table.Rows[0].Number)
	assert.Equal(t, 4, table.Rows[1].Number)
}

func TestReadReportsOnlyExtraCellsForShiftedRow(t *testing.T) {
	t.Parallel()

	row := readTable(t, "code,title,points\nA,ECG, part 1,6\n", spreadsheet.Options{}).Rows[0]
	row.ReadInteger("points", spreadsheet.Bounds{Maximum: 10})

	requireErrorCode(t, spreadsheet.CodeExtraCells, row)
}

func TestReadKeepsRowWhoseTitleStartsWithTotal(t *testing.T) {
	t.Parallel()

	table := readTable(t, "title,code\nTotal hip replacement,417\n", spreadsheet.Options{})

	assert.Equal(t, []string{"417"}, listCells(table, "code"))
}

func TestReadPrefersByteOrderMarkToEncodingOption(t *testing.T) {
	t.Parallel()

	content, err := unicode.UTF16(unicode.BigEndian, unicode.UseBOM).NewEncoder().String("code,title\nA,ЭКГ\n")
	require.NoError(t, err)

	table := readTable(t, content, spreadsheet.Options{Encoding: "windows-1251"})

	assert.Equal(t, []string{"ЭКГ"}, listCells(table, "title"))
}

func TestReadRejectsInvalidBytesFarBelowHeader(t *testing.T) {
	t.Parallel()

	lastRow, err := charmap.Windows1251.NewEncoder().String("B,ЭКГ\n")
	require.NoError(t, err)

	actual := readFileError(t, "code,title\n"+strings.Repeat("A,ECG\n", 80)+lastRow, spreadsheet.Options{})

	assert.Equal(t, spreadsheet.CodeWrongEncoding, actual.Code)
	assert.EqualError(t, actual, "file is not valid utf-8 text at row 82")
}

func TestReadRejectsFiles(t *testing.T) {
	t.Parallel()

	cases := map[string]struct {
		content  string
		expected spreadsheet.Code
	}{
		"empty":           {"", spreadsheet.CodeNoRows},
		"header only":     {"code,title\n,\n", spreadsheet.CodeNoRows},
		"too many rows":   {"code,title\n" + strings.Repeat("A,ECG\n", 101), spreadsheet.CodeTooManyRows},
		"two code column": {"code,title,код\nA,ECG,B\n", spreadsheet.CodeDuplicateColumn},
		"XLS":             {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", spreadsheet.CodeUnreadableFile},
		"PDF":             {"%PDF-1.7", spreadsheet.CodeUnreadableFile},
		"truncated XLSX":  {"PK\x03\x04\x14\x00", spreadsheet.CodeUnreadableFile},
	}

	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, readFileError(t, testCase.content, spreadsheet.Options{}).Code, name)
	}
}

func TestReadRejectsLargeFileWithoutReadingIt(t *testing.T) {
	t.Parallel()

	file := spreadsheet.File{Content: iotest.ErrReader(errors.New("content was read")), Size: testSchema.MaxBytes + 1}

	_, err := spreadsheet.Read(file, testSchema, spreadsheet.Options{})

	require.ErrorIs(t, err, spreadsheet.ErrFileTooLarge)
	assert.ErrorContains(t, err, "limit of 1 MB")
}

func TestReadFindsLineBreakAtAnyOffset(t *testing.T) {
	t.Parallel()

	for _, lineBreak := range []string{"\n", "\r", "\r\n"} {
		for titleLength := 1; titleLength <= 300; titleLength++ {
			title := strings.Repeat("x", titleLength)
			content := strings.Join([]string{"code,title", "A," + title, "B,EEG"}, lineBreak)

			table := readTable(t, content, spreadsheet.Options{})

			require.Equal(t, []string{"A|" + title, "B|EEG"}, listCells(table, "code", "title"))
			require.Equal(t, 3, table.Rows[1].Number)
		}
	}
}
