import { PDFDocument, StandardFonts } from 'pdf-lib';
import { drawEffortChart, drawReviewTimeChart, drawVelocityChart } from './charts';
import { PAGE, ReportPage } from './ReportPage';

const TABLE_ROW_HEIGHT = 32;

export interface Report {
  fileName: string;
  bytes: Uint8Array;
  pageCount: number;
}

interface Section {
  heading: string;
  summary: string;
  drawChart?: (page: ReportPage) => void;
  table: Record<string, string>;
}

const SECTIONS: Section[] = [
  {
    heading: 'Our fastest sprint so far',
    summary: 'The team closed 50 points, up from 38. Shorter reviews made most of the difference.',
    drawChart: drawVelocityChart,
    table: { 'Stories closed': '21', 'Median review time': '3.5 h', 'Carried over': '2' },
  },
  {
    heading: 'Where the time went',
    summary: 'Most of the sprint went into the beta. Flaky tests still cost us a day and a half.',
    drawChart: drawEffortChart,
    table: { Features: '60%', 'Reviews and pairing': '25%', 'Waiting for tests': '15%' },
  },
  {
    heading: 'Reviews got much quicker',
    summary:
      'Since we started pairing in sprint 22, a change is usually merged on the day it is written.',
    drawChart: drawReviewTimeChart,
    table: { 'Changes reviewed': '64', 'Merged the same day': '52', 'Longest wait': '2 days' },
  },
  {
    heading: 'What we shipped',
    summary: 'The beta went out a full day early, and nobody reported a bug in its first week.',
    table: {
      'Offline basket': '13 points',
      'Three-step checkout': '13 points',
      'Order tracking': '8 points',
      'Work account sign-in': '8 points',
      'New setup guide': '5 points',
      'Receipts by email': '3 points',
    },
  },
  {
    heading: 'What slowed us down',
    summary:
      'A handful of tests caused most of the failed builds. None of them found a real fault.',
    table: {
      'Payment timeout test': '19 failures',
      'Address search test': '14 failures',
      'Push notification test': '9 failures',
      'Image upload test': '6 failures',
      'All others': '11 failures',
    },
  },
  {
    heading: 'Next: sprint 25',
    summary: 'We plan 44 points, and keep the rest of our time for the actions from the retro.',
    table: {
      'Fix the ten flakiest tests': 'Leo',
      'Add a merge queue': 'Priya',
      'Read specs together on Monday': 'Maya',
      'Demo every Friday': 'Jonas',
    },
  },
];

function drawTable(page: ReportPage, table: Section['table'], top: number): void {
  Object.entries(table).forEach(([label, value], rowIndex) => {
    const y = top + rowIndex * TABLE_ROW_HEIGHT;
    page.drawText(label, { x: PAGE.left, y });
    page.drawText(value, { x: PAGE.right, y, weight: 'bold', anchor: 'right' });
    page.drawDivider(y + 11);
  });
}

function drawSection(page: ReportPage, section: Section, pageNumber: number): void {
  page.drawText('Sprint 24 report', {
    x: PAGE.left,
    y: 36,
    size: 12,
    weight: 'bold',
    color: 'blue',
  });
  page.drawText(section.heading, { x: PAGE.left, y: 66, size: 22, weight: 'bold' });
  page.drawText(section.summary, { x: PAGE.left, y: 91, color: 'grey' });
  section.drawChart?.(page);
  drawTable(page, section.table, section.drawChart ? 361 : 156);
  page.drawText('Mobile team', { x: PAGE.left, y: 470, size: 12, color: 'grey' });
  page.drawText(String(pageNumber), {
    x: PAGE.right,
    y: 470,
    size: 12,
    color: 'grey',
    anchor: 'right',
  });
}

/** Returns a PDF with one page for each of SECTIONS. */
export async function buildVelocityReport(): Promise<Report> {
  const pdf = await PDFDocument.create();
  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  SECTIONS.forEach((section, index) => {
    const page = new ReportPage(pdf.addPage([PAGE.width, PAGE.height]), fonts);
    drawSection(page, section, index + 1);
  });
  return { fileName: 'Velocity.pdf', bytes: await pdf.save(), pageCount: SECTIONS.length };
}
